const { createParent } = require('../support/parent');
const { describeScreenStates } = require('../support/screenStates');

describeScreenStates('Parent Gate', async ({ page, learner, capture }) => {
  const parent = createParent(learner, page);
  await learner.chooseLanguage();
  await learner.tap('home.parentCorner');
  await parent.typeGateAnswer(10);
  await capture('gate');
  await learner.tap('gate.submit');
  await capture('gate-missed');
  await parent.missGate();
  await parent.missGate();
  await capture('gate-lockout');
});

describeScreenStates(
  'Parent Corner',
  async ({ page, preview, learner, capture }) => {
    const { t, tap } = learner;
    const parent = createParent(learner, page);
    const scrollToTop = locator =>
      locator.evaluate(element => element.scrollIntoView());
    await learner.chooseLanguage();
    await learner.startTense('presentSimple');
    await learner.completeLesson();
    await learner.startLevel(1);
    await learner.answerRound(8);
    await tap('common.home');

    await parent.openParentCorner();
    await capture('parent-corner');
    await scrollToTop(learner.getText(t('parentCorner.tenses')));
    await capture('parent-corner-tenses');
    await tap('reset.action');
    await learner.getButton(t('reset.confirm')).waitFor();
    await capture('parent-corner-reset');
    await tap('reset.confirm');
    await capture('parent-corner-reset-done');

    await parent.showSettings();
    await capture('parent-corner-settings');
    await parent.openRow('downloads.title');
    await page.route('**/packs/pastSimple*', route => route.abort());
    await learner
      .getButton(`${t('download.start')}: ${t('tenses.pastSimple')}`)
      .click();
    await learner.getText(t('download.errors.network')).waitFor();
    await capture('downloads');
    await preview.updateSettings({ isOffline: true });
    await capture('downloads-offline');
    await page
      .getByRole('button', { name: t('downloads.remove.action') })
      .click();
    await capture('downloads-remove');
    await tap('downloads.remove.cancel');
    await tap('common.back');

    for (const [titleKey, stateName] of [
      ['languageSettings.title', 'languages'],
      ['legal.privacy.title', 'privacy'],
      ['legal.terms.title', 'terms'],
      ['credits.title', 'credits'],
    ]) {
      await parent.openRow(titleKey);
      await capture(stateName);
      await tap('common.back');
    }
  },
);

describeScreenStates(
  'Subscription',
  async ({ page, preview, learner, capture }) => {
    const { t, tap } = learner;
    const parent = createParent(learner, page);
    const captureText = async (stateName, key) => {
      const text = t(key, { store: t('store.names.apple') });
      await learner.getText(text).scrollIntoViewIfNeeded();
      await capture(stateName);
    };
    await learner.chooseLanguage();
    await parent.openSubscription();
    await capture('subscription-trial');

    await preview.updateSettings({ areProductsAvailable: false });
    await tap('subscription.seePlans');
    await captureText('paywall-no-prices', 'paywall.pricesUnavailable');
    await preview.updateSettings({ isOffline: true, arePaymentsBlocked: true });
    await captureText('paywall-offline', 'paywall.offline');
    await preview.updateSettings({ isOffline: false });
    await captureText('paywall-blocked', 'store.results.blocked');

    await preview.updateSettings({
      areProductsAvailable: true,
      arePaymentsBlocked: false,
      purchaseOutcome: 'failed',
      clockOffsetDays: 11,
    });
    await preview.restart();
    await learner.openFamily('pastSimple');
    await learner.openLesson('pastSimple');
    await capture('gate-locked-content');
    await parent.passGate();
    await parent.getPlan('yearly').waitFor();
    await capture('paywall');
    await tap('paywall.subscribe');
    await captureText('paywall-failed', 'store.results.failed');
    await tap('store.restore');
    await captureText(
      'paywall-nothing-to-restore',
      'store.results.nothingToRestore',
    );
    await preview.updateSettings({ purchaseOutcome: 'pending' });
    await tap('paywall.subscribe');
    await captureText('paywall-pending', 'store.results.pending');

    await page.route('**/purchases', route => route.abort());
    await preview.callBilling('approvePendingPurchase');
    await captureText(
      'paywall-confirming',
      'subscription.states.confirming.title',
    );
    await page.unroute('**/purchases');
    await captureText('paywall-success', 'subscription.states.active.title');

    await preview.restart();
    await parent.openSubscription();
    await capture('subscription-active');
    await preview.updateSettings({ isOffline: true, clockOffsetDays: 19 });
    await preview.restart();
    await learner.getCard(t('home.tutor')).click();
    await captureText('connection-required', 'connectionRequired.title');
    await tap('common.back');
    await parent.openSubscription();
    await capture('subscription-unverified');

    await page.route('**/entitlement', async route => {
      const body = await (await route.fetch()).json();
      await route.fulfill({ json: { ...body, status: 'expired' } });
    });
    await preview.updateSettings({ isOffline: false });
    await captureText('subscription-ended', 'subscription.states.ended.title');
    await tap('subscription.seePlans');
    await captureText('paywall-lapsed', 'paywall.lapsed');
  },
);
