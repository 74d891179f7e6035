import { useState } from 'react';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import ErrorBoundary from './src/components/ErrorBoundary';
import RecoveryScreen from './src/components/RecoveryScreen';
import TranslationProvider from './src/components/TranslationProvider';
import useBackgroundTasks from './src/hooks/useBackgroundTasks';
import { ReducedMotionProvider } from './src/hooks/useReducedMotion';
import { ServicesContext } from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import { selectStorageStatus } from './src/state/selectors/storageStatus';
import { createAppStore } from './src/state/store';

function RunningApp() {
  useBackgroundTasks();
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}

// After a failed read the state is incomplete, so nothing may run on it.
function RehydratedApp({ onRetry }) {
  const hasReadFailed = useSelector(selectStorageStatus) === 'readFailed';
  return (
    <TranslationProvider>
      {hasReadFailed ? (
        <RecoveryScreen cause="storage" onRetry={onRetry} />
      ) : (
        <RunningApp />
      )}
    </TranslationProvider>
  );
}

export default function App({
  services,
  initialMetrics = initialWindowMetrics,
}) {
  const [launch, setLaunch] = useState(() => ({
    key: 0,
    ...createAppStore(services),
  }));
  const relaunch = () =>
    setLaunch({ key: launch.key + 1, ...createAppStore(services) });

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <StatusBar barStyle="dark-content" />
        <ReducedMotionProvider>
          <Provider key={launch.key} store={launch.store}>
            <PersistGate persistor={launch.persistor}>
              <RehydratedApp onRetry={relaunch} />
            </PersistGate>
          </Provider>
        </ReducedMotionProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
