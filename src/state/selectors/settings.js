export const selectSettings = state => state.settings;

export const selectUiLanguage = state => state.settings.uiLang;
