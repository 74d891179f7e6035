export const selectTutorLanguage = state => state.settings.tutorLang;

export const selectMessages = state => state.tutor.messages;

export const selectLastMessage = state =>
  state.tutor.messages[state.tutor.messages.length - 1];

export const selectIsSending = state =>
  selectLastMessage(state)?.status === 'sending';

export const selectDraft = state => state.tutor.draft;

/** Null until the server has reported it. */
export const selectRemainingCount = state => state.tutor.remainingCount;

export const selectIsLimitReached = state => selectRemainingCount(state) === 0;

export const selectQuotaResetTime = state => state.tutor.resetsAt;
