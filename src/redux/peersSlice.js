// STUB: the messaging owner replaces this file.
import {createSlice} from '@reduxjs/toolkit';

const peersSlice = createSlice({name: 'peers', initialState: {}, reducers: {}});
export const selectReachableCount = () => 0;
export default peersSlice.reducer;
