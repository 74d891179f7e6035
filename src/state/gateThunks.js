import { gateMissed, gatePassed } from './gateSlice';
import { flushState } from './persistence';

/** Returns whether `answer` passes the gate. A miss is saved at once, to survive a restart. */
export const submitGateAnswer =
  (question, answer) =>
  (dispatch, getState, { clock }) => {
    const isCorrect = answer === question.product;
    dispatch(isCorrect ? gatePassed() : gateMissed(clock.now()));
    dispatch(flushState());
    return isCorrect;
  };
