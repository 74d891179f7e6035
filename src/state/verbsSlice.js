import { createSlice } from '@reduxjs/toolkit';

const verbsSlice = createSlice({
  name: 'verbs',
  initialState: { starredVerbs: [] },
  reducers: {
    verbStarToggled(state, { payload: base }) {
      state.starredVerbs = state.starredVerbs.includes(base)
        ? state.starredVerbs.filter(verb => verb !== base)
        : [...state.starredVerbs, base];
    },
  },
});

export const { verbStarToggled } = verbsSlice.actions;

export default verbsSlice.reducer;
