const { randomUUID } = require('node:crypto');

const { createLearner } = require('./support/learner');
const { createParent } = require('./support/parent');
const { createPreviewDriver, expect, test } = require('./support/preview');

const UNLOCKED_TITLE = 'Everything is unlocked';

let learner;
let parent;

test.beforeEach(async ({ page, preview }) => {
  learner = createLearner(page);
  parent = createParent(learner, page);
  const firstCheck = page.waitForResponse('**/entitlement');
  await learner.chooseLanguage();
  await firstCheck;
});

async function openLockedTense() {
  await learner.openFamily('pastSimple');
  await learner.openLesson('pastSimple');
}

async function expectPastSimpleToBeOpen() {
  await learner.openFamily('pastSimple');
  await expect(learner.getButton('Download: Past Simple')).toBeVisible();
}

async function subscribeOnOtherInstall({ browser, baseURL }, accountId) {
  const page = await browser.newPage({ baseURL });
  const otherPreview = createPreviewDriver(page);
  const otherLearner = createLearner(page);
  await otherPreview.open();
  await otherPreview.updateSettings({ accountId });
  await otherPreview.restart();
  await otherLearner.chooseLanguage();
  await createParent(otherLearner, page).openSubscription();
  await otherLearner.tap('subscription.seePlans');
  await otherLearner.tap('paywall.subscribe');
  await otherLearner.getText(UNLOCKED_TITLE).waitFor();
  await page.close();
}

test('acceptance 9: on day 11 a locked tense shows the gate, then the Paywall', async ({
  preview,
}) => {
  await preview.updateSettings({ clockOffsetDays: 11 });
  await preview.restart();
  await openLockedTense();
  await expect(parent.getGateQuestion()).toBeVisible();
  await expect(parent.getPlan('monthly')).toBeHidden();

  await parent.passGate();
  await expect(parent.getPlan('monthly')).toContainText('HK$38.00');
  await expect(parent.getPlan('yearly')).toContainText('HK$298.00');

  await learner.tap('paywall.dismiss');
  await expect(learner.getCard('Past Simple')).toBeVisible();
});

test('acceptance 10: Restore unlocks a purchase from another install', async ({
  browser,
  baseURL,
  preview,
}) => {
  const accountId = randomUUID();
  await subscribeOnOtherInstall({ browser, baseURL }, accountId);
  await preview.updateSettings({ accountId, clockOffsetDays: 11 });
  await preview.restart();
  await preview.callBilling('addPurchaseFromOtherInstall', 'monthly');
  await parent.openSubscription();
  await expect(learner.getText('Your free trial has ended')).toBeVisible();

  await learner.tap('store.restore');
  await expect(learner.getText('Active')).toBeVisible();

  await learner.tap('common.back');
  await learner.tap('common.back');
  await expectPastSimpleToBeOpen();
});

test('a purchase opens the tense that was locked', async ({ preview }) => {
  await preview.updateSettings({ clockOffsetDays: 11 });
  await openLockedTense();
  await parent.passGate();
  await parent.getPlan('yearly').click();
  await learner.tap('paywall.subscribe');
  await learner.tap('common.continue');

  await expect(learner.getText(learner.t('download.title'))).toBeVisible();
});

test('a purchase that the server missed is confirmed after a restart', async ({
  page,
  preview,
}) => {
  await preview.updateSettings({ clockOffsetDays: 11 });
  await page.route('**/purchases', route => route.abort());
  await openLockedTense();
  await parent.passGate();
  const failedRequest = page.waitForEvent('requestfailed');
  await learner.tap('paywall.subscribe');
  await failedRequest;

  // The preview's store forgets its purchases on a restart, so only the app's queue has this one.
  await preview.restart();
  await page.unroute('**/purchases');
  await expectPastSimpleToBeOpen();
});

test('an online check restores the trial after the clock is corrected', async ({
  preview,
}) => {
  await preview.updateSettings({ clockOffsetDays: 11 });
  await learner.openFamily('pastSimple');
  await expect(learner.getCard('Past Simple')).toContainText('Ask a grown-up');

  await preview.updateSettings({ clockOffsetDays: 0 });
  await preview.restart();
  await expectPastSimpleToBeOpen();
});

test('a subscriber offline for 8 days is asked to connect', async ({
  preview,
}) => {
  await parent.openSubscription();
  await learner.tap('subscription.seePlans');
  await learner.tap('paywall.subscribe');
  await learner.getText(UNLOCKED_TITLE).waitFor();
  await preview.updateSettings({ isOffline: true, clockOffsetDays: 8 });
  await preview.restart();
  await openLockedTense();
  await expect(learner.getText('Hop needs the internet')).toBeVisible();

  await preview.updateSettings({ isOffline: false });
  await expect(learner.getText(learner.t('download.title'))).toBeVisible();
});
