import {createSlice} from '@reduxjs/toolkit';

const phrasesSlice = createSlice({
  name: 'phrases',
  initialState: [],
  reducers: {phrasesChanged: (state, action) => action.payload},
});

export const {phrasesChanged} = phrasesSlice.actions;

export const selectPhrases = state => state.phrases;

export default phrasesSlice.reducer;
