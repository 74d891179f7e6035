import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

export const MAX_STORED_MESSAGES = 100;

export const tutorPersistConfig = {
  key: 'tutor',
  version: 1,
  blacklist: ['remainingCount', 'resetsAt'],
};

// A message is { id, role, text, lang, createdAt, status }. A failed question adds `failure`, and
// a reply adds kind, tenseId, verdict, followUps, sourceId and isReported.
const initialState = {
  messages: [],
  draft: '',
  remainingCount: null,
  resetsAt: null,
};

function appendMessage(state, message) {
  state.messages = [...state.messages, message].slice(-MAX_STORED_MESSAGES);
}

function updateMessage(state, id, changes) {
  state.messages = state.messages.map(message =>
    message.id === id ? { ...message, ...changes } : message,
  );
}

const failIfSending = message =>
  message.status === 'sending'
    ? { ...message, status: 'failed', failure: 'interrupted' }
    : message;

const tutorSlice = createSlice({
  name: 'tutor',
  initialState,
  reducers: {
    draftSaved(state, { payload: draft }) {
      state.draft = draft;
    },
    questionSent(state, { payload: { question, replacedId } }) {
      state.messages = state.messages.filter(({ id }) => id !== replacedId);
      appendMessage(state, { ...question, role: 'child', status: 'sending' });
    },
    questionAnswered(state, { payload: { id, reply, remainingCount } }) {
      updateMessage(state, id, { status: 'done' });
      appendMessage(state, { ...reply, role: 'tutor', status: 'done' });
      state.remainingCount = remainingCount;
    },
    questionFailed(state, { payload: { id, failure } }) {
      updateMessage(state, id, { status: 'failed', failure });
    },
    quotaReceived(state, { payload: { remainingCount, resetsAt } }) {
      state.remainingCount = remainingCount;
      state.resetsAt = resetsAt;
    },
    replyReported(state, { payload: id }) {
      updateMessage(state, id, { isReported: true });
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (state, { key, payload }) => {
      if (key === tutorPersistConfig.key && payload?.messages) {
        state.messages = payload.messages.map(failIfSending);
      }
    }),
});

export const {
  draftSaved,
  questionSent,
  questionAnswered,
  questionFailed,
  quotaReceived,
  replyReported,
} = tutorSlice.actions;

export default tutorSlice.reducer;
