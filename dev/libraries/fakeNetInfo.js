/** A stand-in for @react-native-community/netinfo. */
export function createFakeNetInfo() {
  const listeners = new Set();
  let state = { isConnected: null, isInternetReachable: null };
  let configuration = {};

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener(state));
  }

  return {
    configure(options) {
      configuration = options;
      listeners.clear();
    },

    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },

    setState,
    setOnline: isOnline =>
      setState({ isConnected: isOnline, isInternetReachable: isOnline }),
    isOnline: () => state.isConnected !== false,
    getConfiguration: () => configuration,
  };
}
