import { act, render } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import { createFakeServices } from '../../dev/createFakeServices';
import { advanceTime } from '../../dev/jest/packTestApp';
import { DAY_MS } from '../config/constants';
import { selectEntitlementStatus } from '../state/selectors/entitlement';
import { chooseFirstLanguage } from '../state/settingsThunks';
import { createAppStore } from '../state/store';
import useBackgroundTasks from './useBackgroundTasks';

const MINUTE_MS = 60_000;

let services;
let renderedStatuses;

function BackgroundTasks() {
  useBackgroundTasks();
  return null;
}

function StatusRecorder() {
  renderedStatuses.push(useSelector(selectEntitlementStatus));
  return null;
}

const runTimers = milliseconds => act(() => advanceTime(milliseconds));

const countRequests = path =>
  services.fakes.server.requests.filter(request => request.path === path)
    .length;

async function renderTasks({ language = 'en' } = {}) {
  const { store } = createAppStore(services);
  await advanceTime();
  if (language) {
    await store.dispatch(chooseFirstLanguage(language));
  }
  render(
    <Provider store={store}>
      <BackgroundTasks />
      <StatusRecorder />
    </Provider>,
  );
  await runTimers();
}

async function renderWithUnconfirmedPurchase() {
  services.fakes.server.addFault('/purchases', 'serverError');
  await services.billing.purchase('monthly');
  await renderTasks();
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  renderedStatuses = [];
});
afterEach(() => jest.useRealTimers());

it('does not start the server trial before a language is chosen', async () => {
  await renderTasks({ language: null });
  expect(countRequests('/entitlement')).toBe(0);
});

it('re-renders on a clock reading only when the status changes', async () => {
  await renderTasks();
  for (const elapsedDays of [3, 3, 3, 3]) {
    services.clock.advance(elapsedDays * DAY_MS);
    await runTimers(MINUTE_MS);
  }
  expect(renderedStatuses).toEqual(['trial', 'expired']);
});

it('checks again after an hour in the foreground', async () => {
  await renderTasks();
  await runTimers(10 * MINUTE_MS);
  expect(countRequests('/entitlement')).toBe(1);
  services.clock.advance(60 * MINUTE_MS);
  await runTimers(MINUTE_MS);
  await runTimers(5000);
  expect(countRequests('/entitlement')).toBe(2);
});

describe('an unconfirmed purchase', () => {
  it('is sent again at doubling intervals', async () => {
    await renderWithUnconfirmedPurchase();
    const requestCounts = [];
    for (const seconds of [5, 9, 1, 19, 1]) {
      await runTimers(seconds * 1000);
      requestCounts.push(countRequests('/purchases'));
    }
    expect(requestCounts).toEqual([2, 2, 3, 3, 4]);
  });

  it('is no longer sent once the server confirms it', async () => {
    await renderWithUnconfirmedPurchase();
    services.fakes.server.clearFaults();
    await runTimers(5000);
    await runTimers(10 * MINUTE_MS);
    expect(renderedStatuses.at(-1)).toBe('active');
    expect(countRequests('/purchases')).toBe(2);
  });

  it('is sent at once on a reconnection', async () => {
    await renderWithUnconfirmedPurchase();
    await act(async () => services.fakes.netInfo.setOnline(false));
    services.fakes.server.clearFaults();
    await act(async () => services.fakes.netInfo.setOnline(true));
    await runTimers();
    expect(renderedStatuses.at(-1)).toBe('active');
  });
});
