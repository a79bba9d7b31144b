// STUB: the messaging owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: {},
  reducers: {},
});
export const selectDirectUnreadCount = () => 0;
export default conversationsSlice.reducer;
