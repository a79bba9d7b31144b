// STUB: the sos owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const sosSlice = createSlice({name: 'sos', initialState: {}, reducers: {}});

export default sosSlice.reducer;
