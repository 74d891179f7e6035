/** Adapter over @react-native-community/netinfo. */
export function createNetworkMonitor(NetInfo, apiUrl) {
  // The default probe on iOS would send the child's IP address to Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both fields are null until they are known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
