// Must be the first import: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import LinearGradient from 'react-native-linear-gradient';
import Sound from 'react-native-sound';

import App from './App';
import { name as appName } from './app.json';
import { createApiClient } from './src/api/client';
import { resolveApiUrl } from './src/config/environment';
import { createAudioPlayer } from './src/services/audioPlayer';
import { createBilling } from './src/services/billing';
import { createFileSystem } from './src/services/fileSystem';
import { createNetworkMonitor } from './src/services/networkMonitor';

const apiUrl = resolveApiUrl({
  configuredUrl: NativeModules.BuildSettings.getConstants().apiUrl,
  bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
});

export const services = {
  api: createApiClient({ baseUrl: apiUrl }),
  audio: createAudioPlayer(Sound),
  billing: createBilling(NativeModules.StoreBilling, Platform.OS),
  clock: { now: Date.now },
  files: createFileSystem(RNFS),
  Gradient: LinearGradient,
  network: createNetworkMonitor(NetInfo, apiUrl),
  storage: AsyncStorage,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
