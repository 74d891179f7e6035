import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: 'ok',
  reducers: {
    storageStatusChanged: (state, { payload: status }) => status,
  },
});

export const { storageStatusChanged } = storageStatusSlice.actions;
export default storageStatusSlice.reducer;
