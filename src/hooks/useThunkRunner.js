import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** Runs the thunks behind a screen's buttons, one at a time. Each button has a `name`. */
export default function useThunkRunner() {
  const dispatch = useDispatch();
  const [run, setRun] = useState({ name: null, isRunning: false });

  async function runThunk(name, thunk) {
    setRun({ name, isRunning: true });
    const result = await dispatch(thunk);
    setRun({ name, isRunning: false, result });
    return result;
  }

  return {
    runThunk,
    getResult: name => (run.name === name ? run.result : undefined),
    getButtonState: name => ({
      isLoading: run.isRunning && run.name === name,
      isDisabled: run.isRunning && run.name !== name,
    }),
  };
}
