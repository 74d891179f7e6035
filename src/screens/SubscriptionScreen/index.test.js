import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { findText, openParentSettings } from '../../../dev/jest/parent';
import { pressButton, renderHome } from '../../../dev/jest/renderApp';

async function renderSubscription(services = createFakeServices()) {
  await renderHome({ services });
  await openParentSettings();
  await pressButton(/^Subscription/);
  return services;
}

it('shows the renewal of an active plan, and offers no second one', async () => {
  const services = createFakeServices();
  await services.billing.purchase('yearly');
  await renderSubscription(services);
  expect(
    await findText(/^Yearly plan, renews on \d Jan 2028$/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('See plans')).toBeNull();
});

it('opens the subscription page of the store', async () => {
  const { billing } = await renderSubscription();
  await pressButton('Manage subscription');
  expect(billing.getManageCallCount()).toBe(1);
});

it('says where to manage a subscription if that page does not open', async () => {
  const { billing } = await renderSubscription();
  billing.manage = () => Promise.reject(new Error('No store page'));
  await pressButton('Manage subscription');
  expect(await findText(/You can manage them in/)).toBeOnTheScreen();
});
