import { AppState } from 'react-native';

/** Calls the 'change' listeners that React Native's AppState mock recorded. */
export function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) {
      listener(appState);
    }
  });
}
