import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    uiLang: null,
    tutorLang: null,
    installId: null,
    firstLaunchAt: null,
    isSoundEnabled: true,
  },
  reducers: {
    installIdCreated(state, { payload: installId }) {
      state.installId = installId;
    },
    firstLanguageChosen(state, { payload: { language, chosenAt } }) {
      state.uiLang = language;
      state.tutorLang = language;
      state.firstLaunchAt ??= chosenAt;
    },
    uiLanguageChanged(state, { payload: language }) {
      state.uiLang = language;
    },
    tutorLanguageChanged(state, { payload: language }) {
      state.tutorLang = language;
    },
    soundEnabledChanged(state, { payload: isSoundEnabled }) {
      state.isSoundEnabled = isSoundEnabled;
    },
  },
});

export const {
  installIdCreated,
  firstLanguageChosen,
  uiLanguageChanged,
  tutorLanguageChanged,
  soundEnabledChanged,
} = settingsSlice.actions;

export default settingsSlice.reducer;
