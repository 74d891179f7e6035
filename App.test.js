import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakeServices } from './dev/createFakeServices';
import { renderLesson } from './dev/jest/learner';
import {
  pressButton,
  renderApp,
  renderHome,
  WAIT_OPTIONS,
} from './dev/jest/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('first launch', () => {
  it('opens Home in the chosen language', async () => {
    await renderHome({ languageName: '繁體中文' });

    expect(screen.getByText('已掌握的時態')).toBeOnTheScreen();
  });

  it('opens Home while the server does not answer', async () => {
    const services = createFakeServices();
    services.fakes.server.addFault('/', 'stall');

    await renderHome({ services });

    expect(screen.getByText('0/12')).toBeOnTheScreen();
  });
});

describe('a later launch', () => {
  it('opens Home without reading a pack', async () => {
    const services = await renderLesson();
    await act(() => jest.advanceTimersByTimeAsync(100));
    screen.unmount();
    const readFile = jest.spyOn(services.fakes.rnfs, 'readFile');

    renderApp(services);
    await screen.findByText('0/12');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(readFile).not.toHaveBeenCalled();
  });

  it('restores the saved state on a retry after storage failed', async () => {
    const services = await renderHome({ languageName: '繁體中文' });
    screen.unmount();
    const getItem = jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    renderApp(services);
    await screen.findByText(/can’t open your saved stars/, {}, WAIT_OPTIONS);

    getItem.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByText('已掌握的時態')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  it('recovers with progress intact', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isGradientBroken = false;
    function Gradient() {
      if (isGradientBroken) {
        throw new Error('Gradient failed to render');
      }
      return <View />;
    }
    await renderLesson({ ...createFakeServices(), Gradient });
    await pressButton('Back');

    isGradientBroken = true;
    await pressButton(/^Simple,/);
    isGradientBroken = false;
    await pressButton('Try again');

    expect(
      screen.getByRole('button', { name: 'Continue: Present Simple' }),
    ).toBeOnTheScreen();
  });
});
