import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { emitAppState } from '../../../dev/jest/appState';
import {
  endTrial,
  findText,
  openLockedTense,
  openParentSettings,
  passGate,
  pressControl,
  shiftClock,
} from '../../../dev/jest/parent';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';
import { DAY_MS } from '../../config/constants';

const UNLOCKED_TITLE = 'Everything is unlocked';

let services;
let billing;

beforeEach(() => {
  services = createFakeServices();
  billing = services.billing;
});

async function renderPaywall() {
  await endTrial(await renderHome({ services }));
  await openLockedTense();
  await passGate();
}

const querySubscribeButton = () =>
  screen.queryByRole('button', { name: 'Subscribe' });

describe('the offer', () => {
  it('shows both plans with the store price and the renewal', async () => {
    await renderPaywall();
    expect(
      screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel),
    ).toEqual([
      'Monthly, HK$38.00, Auto-renews every month',
      'Yearly, HK$298.00, Auto-renews every year',
    ]);
  });

  it('names the store of the platform in its terms', async () => {
    await renderPaywall();
    const storeName =
      billing.store === 'apple' ? 'the App Store' : 'Google Play';
    expect(
      screen.getByText(new RegExp(`^You pay through ${storeName}`)),
    ).toBeOnTheScreen();
  });

  it.each([
    [4, '6 trial days left'],
    [9.5, 'Last day of trial'],
  ])('shows, after %d days, "%s"', async (elapsedDays, expected) => {
    await shiftClock(await renderHome({ services }), elapsedDays * DAY_MS);
    await openParentSettings();
    await pressButton(/^Subscription/);
    await pressButton('See plans');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows a placeholder while the prices load', async () => {
    billing.getProducts = () => new Promise(() => {});
    await renderPaywall();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries when the prices are unavailable', async () => {
    billing.setProductsAvailable(false);
    await renderPaywall();
    await findText(/couldn’t get the prices/);
    billing.setProductsAvailable(true);
    await pressButton('Try again');
    expect(await findText('HK$38.00')).toBeOnTheScreen();
  });

  it('is withheld when parental controls block purchases', async () => {
    billing.setPaymentsBlocked(true);
    await renderPaywall();
    expect(await findText(/Purchases are turned off/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeNull();
  });

  it('points a lapsed subscriber to Manage first', async () => {
    services.fakes.server.addFault('/entitlement', response => ({
      ...response,
      body: { ...response.body, status: 'expired', plan: 'monthly' },
    }));
    await renderPaywall();
    await findText(/paused or a payment failed/);
    await pressButton('Manage subscription');
    expect(billing.getManageCallCount()).toBe(1);
  });

  it('is withheld offline', async () => {
    await renderPaywall();
    await act(async () => services.fakes.netInfo.setOnline(false));
    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeNull();
  });

  it.each([
    ['Privacy policy', 'The install ID'],
    ['Terms of use', 'Cancelling and refunds'],
  ])('opens the %s', async (title, heading) => {
    await renderPaywall();
    await pressButton(title);
    expect(screen.getByText(heading)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('is for the selected plan', async () => {
    await renderPaywall();
    await pressControl('radio', /^Yearly/);
    await pressButton('Subscribe');
    expect((await billing.getPurchases())[0].receipt).toMatch(/^dev:yearly:/);
  });

  it('that succeeds leads on to the locked tense', async () => {
    await renderPaywall();
    await pressButton('Subscribe');
    await findText(UNLOCKED_TITLE);
    await pressButton('Continue');
    expect(await findText('Let’s get this lesson!')).toBeOnTheScreen();
  });

  it('that is cancelled returns to the previous screen', async () => {
    billing.setPurchaseOutcome('cancelled');
    await renderPaywall();
    await pressButton('Subscribe');
    expect(await findText('Future Simple')).toBeOnTheScreen();
  });

  it('that fails can be tried again', async () => {
    billing.setPurchaseOutcome('failed');
    await renderPaywall();
    await pressButton('Subscribe');
    expect(await findText(/didn’t go through/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeEnabled();
  });

  it('that awaits approval unlocks when it is approved', async () => {
    billing.setPurchaseOutcome('pending');
    await renderPaywall();
    await pressButton('Subscribe');
    await findText(/Waiting for approval/);
    await act(async () => billing.approvePendingPurchase());
    expect(await findText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });

  it('that the server has not confirmed cannot be paid twice', async () => {
    services.fakes.server.addFault('/purchases', 'serverError');
    await renderPaywall();
    await pressButton('Subscribe');
    expect(await findText('Confirming your purchase')).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeNull();
  });

  it('that the server rejects points to Restore and support', async () => {
    services.fakes.server.addFault('/purchases', () => ({
      status: 400,
      body: { code: 'invalid_receipt' },
    }));
    await renderPaywall();
    await pressButton('Subscribe');
    expect(await findText(/couldn’t confirm this purchase/)).toBeOnTheScreen();
  });

  it('keeps the pass while the store sheet backgrounds the app', async () => {
    const { purchase } = billing;
    billing.purchase = plan => {
      emitAppState('background');
      return purchase(plan);
    };
    await renderPaywall();
    await pressButton('Subscribe');
    expect(await findText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('unlocks a purchase from another install', async () => {
    billing.addPurchaseFromOtherInstall('monthly');
    await renderPaywall();
    await pressButton('Restore purchase');
    expect(await findText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['restored', /No current subscription was found/],
    ['failed', /couldn’t reach/],
  ])('explains the outcome %s with no purchases', async (outcome, expected) => {
    billing.setRestoreOutcome(outcome);
    await renderPaywall();
    await pressButton('Restore purchase');
    expect(await findText(expected)).toBeOnTheScreen();
  });
});
