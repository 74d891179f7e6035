import { createAction } from '@reduxjs/toolkit';

/** Payload: { question, input, isCorrect, mistake, checkedAt }. */
export const answerChecked = createAction('learning/answerChecked');

/** Clears learning records. Downloads, settings and the entitlement are kept. */
export const progressReset = createAction('learning/progressReset');
