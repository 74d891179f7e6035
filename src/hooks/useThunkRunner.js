import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** Runs one thunk at a time for a screen. `runningName` names it, and `result` is the last result. */
export default function useThunkRunner() {
  const dispatch = useDispatch();
  const [runningName, setRunningName] = useState(null);
  const [result, setResult] = useState(null);

  async function runThunk(name, thunk) {
    setRunningName(name);
    setResult(null);
    const thunkResult = await dispatch(thunk);
    setResult(thunkResult);
    setRunningName(null);
    return thunkResult;
  }

  /** Returns the props of the Button that starts the thunk called `name`. */
  const getButtonState = name => ({
    isLoading: runningName === name,
    isDisabled: runningName !== null && runningName !== name,
  });

  return { runThunk, result, getButtonState };
}
