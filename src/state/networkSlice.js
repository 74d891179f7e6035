import { createSlice } from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
});

export const { connectivityChanged } = networkSlice.actions;
export default networkSlice.reducer;
