import { createFakeServices } from '../../dev/createFakeServices';
import { advanceTime } from '../../dev/jest/packTestApp';
import { createFakeAsyncStorage } from '../../dev/libraries/fakeAsyncStorage';
import { refreshEntitlement } from './entitlementThunks';
import {
  confirmPurchases,
  purchasePlan,
  restorePurchases,
  syncSubscription,
} from './purchaseThunks';
import {
  selectEntitlementStatus,
  selectHasPendingPurchase,
} from './selectors/entitlement';
import { chooseFirstLanguage, ensureInstallId } from './settingsThunks';
import { createAppStore } from './store';

const waitForever = () => new Promise(() => {});

async function launchStore(services = createFakeServices()) {
  const { store } = createAppStore(services);
  await advanceTime();
  store.dispatch(ensureInstallId());
  await store.dispatch(chooseFirstLanguage('en'));
  return {
    ...services,
    services,
    server: services.fakes.server,
    dispatch: store.dispatch,
    getStatus: () => selectEntitlementStatus(store.getState()),
    hasPendingPurchase: () => selectHasPendingPurchase(store.getState()),
  };
}

const countPurchaseRequests = ({ server }) =>
  server.requests.filter(({ path }) => path === '/purchases').length;

const respondWith = fields => response => ({
  ...response,
  body: { ...response.body, ...fields },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a paid purchase', () => {
  it.each([
    ['the store sheet returns', 'billing', 'purchase', true],
    ['the request is sent', 'api', 'submitPurchase', false],
    ['the response arrives', 'api', 'submitPurchase', true],
    ['the transaction is finished', 'billing', 'finishPurchase', false],
    ['the confirmation is saved', 'billing', 'finishPurchase', true],
  ])(
    'is confirmed at the next launch after a kill before %s',
    async (step, serviceName, methodName, hasRun) => {
      const services = createFakeServices();
      let savedValues;
      async function killApp(...args) {
        if (hasRun) {
          await services[serviceName][methodName](...args);
        }
        savedValues = new Map(services.storage.values);
        return waitForever();
      }
      const killedApp = await launchStore({
        ...services,
        [serviceName]: { ...services[serviceName], [methodName]: killApp },
      });
      killedApp.dispatch(purchasePlan('monthly'));
      await advanceTime();

      const app = await launchStore({
        ...services,
        storage: createFakeAsyncStorage(savedValues),
      });
      await app.dispatch(syncSubscription());

      expect(app.getStatus()).toBe('active');
      expect(app.hasPendingPurchase()).toBe(false);
      expect(app.billing.getUnfinishedPurchases()).toEqual([]);
    },
  );

  it('is in storage before it is sent', async () => {
    const app = await launchStore();
    let storedValue;
    app.server.addFault('/purchases', response => {
      storedValue = app.storage.values.get('persist:entitlement');
      return response;
    });
    await app.dispatch(purchasePlan('yearly'));
    expect(storedValue).toContain('dev:yearly:');
  });

  it('is sent after a restart even if the store is unreachable', async () => {
    const firstApp = await launchStore();
    firstApp.server.addFault('/purchases', 'network');
    await firstApp.dispatch(purchasePlan('monthly'));
    firstApp.server.clearFaults();

    const app = await launchStore({
      ...firstApp.services,
      billing: { ...firstApp.billing, getPurchases: async () => [] },
    });
    await app.dispatch(syncSubscription());
    expect(app.getStatus()).toBe('active');
  });

  it.each([
    ['a network failure', 'network'],
    ['a captive portal', 'captivePortal'],
    ['a 500', 'serverError'],
    ['a 503', () => ({ status: 503, body: { code: 'store_unavailable' } })],
    ['an unknown host', () => ({ status: 400, body: { code: 'bad_request' } })],
    ["a proxy's 400", () => ({ status: 400, body: '<h1>Bad Request</h1>' })],
    ['a 429', () => ({ status: 429, body: { code: 'throttled' } })],
  ])('stays queued and unfinished after %s', async (name, fault) => {
    const app = await launchStore();
    app.server.addFault('/purchases', fault);
    expect(await app.dispatch(purchasePlan('monthly'))).toBe('unconfirmed');
    expect(app.hasPendingPurchase()).toBe(true);
    expect(app.billing.getUnfinishedPurchases()).toHaveLength(1);
  });

  it('is not sent again once it is confirmed', async () => {
    const app = await launchStore();
    await app.dispatch(purchasePlan('monthly'));
    await app.dispatch(syncSubscription());
    expect(countPurchaseRequests(app)).toBe(1);
  });

  it('is not undone by an older entitlement response', async () => {
    const app = await launchStore();
    app.server.addFault('/entitlement', async response => {
      await app.dispatch(purchasePlan('monthly'));
      return response;
    });
    await app.dispatch(refreshEntitlement());
    expect(app.getStatus()).toBe('active');
  });

  it('is not undone by the delayed response to an ended purchase', async () => {
    const app = await launchStore();
    app.server.addFault('/purchases', async response => {
      app.server.clearFaults();
      app.clock.advance(1000);
      await app.dispatch(purchasePlan('monthly'));
      return respondWith({ status: 'expired', purchaseStatus: 'inactive' })(
        response,
      );
    });
    const endedPurchase = { id: 'ended', receipt: 'dev:monthly:ended' };
    await app.dispatch(confirmPurchases([endedPurchase]));
    expect(app.getStatus()).toBe('active');
  });

  it('supersedes an older check that arrives during its request', async () => {
    const app = await launchStore();
    const olderFields = { status: 'expired', serverTime: '2027-01-01T00:00Z' };
    app.server.addFault('/entitlement', respondWith(olderFields));
    app.server.addFault('/purchases', async response => {
      await app.dispatch(refreshEntitlement());
      return response;
    });
    await app.dispatch(purchasePlan('monthly'));
    expect(app.getStatus()).toBe('active');
  });
});

describe('the server verdict', () => {
  it('invalid_receipt ends the retries and unlocks nothing', async () => {
    const app = await launchStore();
    const forgedPurchase = { id: '1', receipt: 'forged' };
    expect(await app.dispatch(confirmPurchases([forgedPurchase]))).toBe(
      'invalid',
    );
    expect(app.hasPendingPurchase()).toBe(false);
    expect(app.getStatus()).toBe('trial');
  });

  it('pending leaves the transaction unfinished', async () => {
    const app = await launchStore();
    app.server.addFault(
      '/purchases',
      respondWith({ status: 'trial', purchaseStatus: 'pending' }),
    );
    expect(await app.dispatch(purchasePlan('monthly'))).toBe('pending');
    expect(app.billing.getUnfinishedPurchases()).toHaveLength(1);
  });

  it('inactive means that there is nothing to restore', async () => {
    const app = await launchStore();
    app.billing.addPurchaseFromOtherInstall('monthly');
    app.server.addFault(
      '/purchases',
      respondWith({ status: 'trial', purchaseStatus: 'inactive' }),
    );
    expect(await app.dispatch(restorePurchases())).toBe('nothingToRestore');
  });

  it('expired ends a subscription', async () => {
    const app = await launchStore();
    await app.dispatch(purchasePlan('monthly'));
    app.server.addFault('/entitlement', respondWith({ status: 'expired' }));
    await app.dispatch(refreshEntitlement());
    expect(app.getStatus()).toBe('expired');
  });
});

it('keeps a subscription through a server outage', async () => {
  const app = await launchStore();
  await app.dispatch(purchasePlan('monthly'));
  app.server.addFault('/', 'serverError');
  await app.dispatch(syncSubscription());
  expect(app.getStatus()).toBe('active');
});
