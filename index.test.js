import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { name as appName } from './app.json';

const API_URL = 'https://api.tensehop.test';
const OFFLINE_STATE = { type: 'none', isConnected: false };

const createEmitterModule = methods => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  ...methods,
});

// The libraries' own JavaScript runs on top of these, as on a first launch offline.
Object.assign(NativeModules, {
  BuildSettings: { getConstants: () => ({ apiUrl: API_URL }) },
  DevSettings: createEmitterModule({ addMenuItem: jest.fn() }),
  RNAsyncStorage: {
    legacy_multiGet: async keys => keys.map(key => [key, null]),
    legacy_multiSet: async () => {},
  },
  RNCNetInfo: createEmitterModule({
    configure: jest.fn(),
    getCurrentState: async () => OFFLINE_STATE,
  }),
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNFSManager: createEmitterModule({
    RNFSDocumentDirectoryPath: '/documents',
    exists: async () => false,
    mkdir: async () => {},
  }),
  RNSound: createEmitterModule({
    getDirectories: () => ({ MainBundlePath: '/bundle' }),
    setCategory: jest.fn(),
  }),
  StoreBilling: createEmitterModule({ getPurchases: async () => [] }),
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));

describe.each(['./index', './dev/phone'])('entry point %s', entryPath => {
  it('renders the first screen', async () => {
    require(entryPath);
    const [registeredName, getRoot] = registerComponent.mock.lastCall;
    const Root = getRoot();
    render(<Root />);
    expect(registeredName).toBe(appName);
    expect(await screen.findByText('繁體中文')).toBeOnTheScreen();
  });
});
