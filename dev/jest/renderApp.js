import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createFakeServices } from '../createFakeServices';

const INITIAL_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

// The first render of a test file, and a download, can exceed the default timeout.
export const WAIT_OPTIONS = { timeout: 15_000 };

/** Waits for the button to be enabled, then presses it. `name` is a string or a RegExp. */
export async function pressButton(name) {
  const button = await screen.findByRole(
    'button',
    { name, disabled: false },
    WAIT_OPTIONS,
  );
  // The handler's result is not returned: act would wait for a whole playback or download.
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Mounts the app. To simulate a restart, call it again with the same services. */
export function renderApp(services = createFakeServices()) {
  render(<App services={services} initialMetrics={INITIAL_METRICS} />);
  return services;
}

/** Mounts a fresh install and chooses a language, which opens Home. Returns the services. */
export async function renderHome({ services, languageName = 'English' } = {}) {
  const appServices = renderApp(services);
  await pressButton(languageName);
  return appServices;
}
