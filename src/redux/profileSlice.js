import {createSlice} from '@reduxjs/toolkit';

const profileSlice = createSlice({
  name: 'profile',
  initialState: {id: null, name: '', color: 0, createdAt: null},
  reducers: {
    profileChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {profileChanged} = profileSlice.actions;

export default profileSlice.reducer;
