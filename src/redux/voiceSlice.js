// STUB: the voice owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const voiceSlice = createSlice({name: 'voice', initialState: {}, reducers: {}});

export default voiceSlice.reducer;
