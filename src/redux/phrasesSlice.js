// STUB: the messaging owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const phrasesSlice = createSlice({
  name: 'phrases',
  initialState: {},
  reducers: {},
});

export default phrasesSlice.reducer;
