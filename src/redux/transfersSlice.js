// STUB: the media owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {},
  reducers: {},
});

export default transfersSlice.reducer;
