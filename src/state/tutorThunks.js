import { v4 as createUuid } from 'uuid';
import { classifyFailure } from '../utils/tutorChat';
import { refreshEntitlement } from './entitlementThunks';
import { flushState } from './persistence';
import {
  selectIsSending,
  selectQuotaResetTime,
  selectRemainingCount,
  selectTutorLanguage,
} from './selectors/tutor';
import {
  questionAnswered,
  questionFailed,
  questionSent,
  quotaReceived,
  replyReported,
} from './tutorSlice';

const receiveQuota = ({ remaining, resetsAt }) =>
  quotaReceived({ remainingCount: remaining, resetsAt: Date.parse(resetsAt) });

const handleTutorError = error => dispatch => {
  if (error.code === 'daily_limit_reached') {
    dispatch(receiveQuota(error.body));
  } else if (error.status === 403) {
    dispatch(refreshEntitlement());
  }
};

/** After a failure, the last known quota stays. */
export const refreshQuota =
  () =>
  async (dispatch, getState, { api }) => {
    const initialCount = selectRemainingCount(getState());
    try {
      const quota = await api.getTutorQuota();
      // A reply that arrived during the request carried a newer count.
      if (selectRemainingCount(getState()) === initialCount) {
        dispatch(receiveQuota(quota));
      }
    } catch (error) {
      dispatch(handleTutorError(error));
    }
  };

export const refreshStaleQuota =
  () =>
  async (dispatch, getState, { clock }) => {
    const resetsAt = selectQuotaResetTime(getState());
    if (resetsAt === null || resetsAt <= clock.now()) {
      await dispatch(refreshQuota());
    }
  };

const requestReply =
  ({ id, text, lang }) =>
  async (dispatch, getState, { api, clock }) => {
    try {
      const { answer, remaining, ...details } = await api.askTutor({
        question: text,
        lang,
      });
      const reply = {
        ...details,
        id: createUuid(),
        text: answer,
        lang,
        createdAt: clock.now(),
        isReported: false,
      };
      dispatch(questionAnswered({ id, reply, remainingCount: remaining }));
    } catch (error) {
      dispatch(questionFailed({ id, failure: classifyFailure(error) }));
      dispatch(handleTutorError(error));
    }
  };

/**
 * Sends `text`, unless another question is in flight. For a retry, `replacedId` is the failed
 * message, which is removed so that the reply follows its question.
 */
export const askQuestion =
  (text, replacedId = null) =>
  async (dispatch, getState, { clock }) => {
    if (selectIsSending(getState())) {
      return;
    }
    const question = {
      id: createUuid(),
      text,
      lang: selectTutorLanguage(getState()),
      createdAt: clock.now(),
    };
    dispatch(questionSent({ question, replacedId }));
    dispatch(flushState());
    await dispatch(requestReply(question));
  };

/** Resolves to whether the server received the report. */
export const reportReply =
  ({ id, sourceId }, reason) =>
  async (dispatch, getState, { api }) => {
    try {
      await api.reportTutorAnswer({ reason, sourceId });
    } catch {
      return false;
    }
    dispatch(replyReported(id));
    return true;
  };
