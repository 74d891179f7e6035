const { describeScreenStates } = require('../support/screenStates');

describeScreenStates('Review', async ({ preview, learner, capture }) => {
  const { t } = learner;
  await learner.chooseLanguage();
  await learner.tap('review.title');
  await learner.getText(t('review.empty.title')).waitFor();
  await capture('review-empty');
  await learner.tap('review.empty.action');

  await learner.startTense('presentSimple');
  await learner.startLevel(1);
  await learner.answerRound(8);
  await learner.tap('common.home');
  await learner.tap('review.title');
  await learner.getText(t('review.mixed.title')).waitFor();
  await capture('review-mixed');

  await preview.updateSettings({ clockOffsetDays: 1 });
  await learner.tap('common.back');
  await capture('home-review-due');
  await learner.getCard(t('review.title')).click();
  await learner.getText(t('review.due.title')).waitFor();
  await capture('review-due');
  await learner.tap('common.start');
  await learner.answerRound(1, 2);
  await capture('review-summary');
});

describeScreenStates('Time machine', async ({ page, learner, capture }) => {
  const { t } = learner;
  const selectOption = key =>
    page.getByRole('radio', { name: t(key), exact: true }).click();
  const downloadButton = page.getByRole('button', {
    name: t('download.start'),
  });
  await learner.chooseLanguage();
  await learner.tap('comparison.title');
  await capture('time-machine-not-downloaded');
  await downloadButton.click();
  await learner.getButton('Hop plays football.').waitFor();
  await capture('time-machine');

  await selectOption('families.perfectContinuous.title');
  await selectOption('times.future');
  await selectOption('forms.question');
  await downloadButton.click();
  await page.getByTestId('spoken-word').waitFor();
  await capture('time-machine-longest');

  await learner.tap('listening.title');
  await capture('listening-needs-pack');
  await downloadButton.click();
  await learner.getText(t('listening.instruction')).waitFor();
  await capture('listening');
  await selectOption('listening.times.future');
  await capture('listening-feedback');
});

describeScreenStates('Verbs', async ({ page, learner, capture }) => {
  const { t } = learner;
  const field = page.getByRole('textbox');
  await learner.chooseLanguage();
  await learner.tap('verbs.title');
  await capture('verbs-not-downloaded');
  await page.getByRole('button', { name: t('download.start') }).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('verbs');
  await field.fill('zzz');
  await capture('verbs-no-match');

  await learner.tap('verbs.testStarred', { starredCount: 1 });
  await field.fill('beated');
  await capture('verb-test');
  await learner.tap('exercise.check');
  await capture('verb-test-feedback');
});
