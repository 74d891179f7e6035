// Entry point of a debug build made with TENSEHOP_DEBUG_ENTRY=dev/phone: the
// phone's real services, except that the developer menu controls a fake store.
import { services as phoneServices } from '../index';

import { AppRegistry, DevSettings } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createFakeBilling } from './fakeBilling';

const billing = createFakeBilling({ store: phoneServices.billing.store });
const services = { ...phoneServices, billing };

const MENU_ACTIONS = {
  'purchases succeed': () => billing.setPurchaseOutcome('purchased'),
  'purchases are cancelled': () => billing.setPurchaseOutcome('cancelled'),
  'purchases fail': () => billing.setPurchaseOutcome('failed'),
  'purchases are pending': () => billing.setPurchaseOutcome('pending'),
  'approve the pending purchase': () => billing.approvePendingPurchase(),
  'block payments': () => billing.setPaymentsBlocked(true),
  'remove the prices': () => billing.setProductsAvailable(false),
  'add a purchase to restore': () =>
    billing.addPurchaseFromOtherInstall('yearly'),
};

for (const [title, action] of Object.entries(MENU_ACTIONS)) {
  DevSettings.addMenuItem(`Billing: ${title}`, action);
}

function Root() {
  return <App services={services} />;
}

// Replaces the component that index.js registered under the same name.
AppRegistry.registerComponent(appName, () => Root);
