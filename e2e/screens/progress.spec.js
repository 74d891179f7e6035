const { tenses: tenseNames } = require('../../src/translations/en/tenses.json');
const { expect } = require('../support/preview');
const { describeScreenStates } = require('../support/screenStates');

const TIMES = ['present', 'past', 'future'];
const FAMILY_IDS = ['simple', 'continuous', 'perfect', 'perfectContinuous'];
const LONGEST_TENSE_ID = 'futurePerfectContinuous';
const MASTERED_PROGRESS = {
  lessonCompleted: true,
  bestScore: [10, 9, 8],
  attemptCount: 3,
  lastPractisedAt: Date.now(),
};

/** Restarts the app with every tense mastered, once its language is saved. */
async function masterAllTenses(page, preview) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:settings')))
    .toMatch(/firstLaunchAt":"\d/);
  const tenses = Object.fromEntries(
    Object.keys(tenseNames).map(tenseId => [tenseId, MASTERED_PROGRESS]),
  );
  // redux-persist serialises each field separately.
  const changes = {
    tenses: JSON.stringify(tenses),
    lastTenseId: JSON.stringify(LONGEST_TENSE_ID),
  };
  await page.addInitScript(fields => {
    const state = JSON.parse(localStorage.getItem('persist:progress'));
    localStorage.setItem(
      'persist:progress',
      JSON.stringify({ ...state, ...fields }),
    );
  }, changes);
  await preview.restart();
}

describeScreenStates('Locked', async ({ page, preview, learner, capture }) => {
  const { t } = learner;
  await learner.chooseLanguage();
  await learner.startTense('presentSimple');
  await learner.startLevel(1);
  await learner.answerRound(10);
  await preview.updateSettings({ isOffline: true, clockOffsetDays: 11 });
  await preview.restart();
  await learner.getButton(`${t('home.tutor')}, ${t('locks.locked')}`).waitFor();
  await capture('home-locked');

  await learner.getCard(t('comparison.title')).click();
  await page.getByRole('radio', { name: t('times.past'), exact: true }).click();
  await capture('time-machine-locked');
  await learner.tap('common.back');

  await learner.openFamily('presentSimple');
  await capture('tense-list-locked');
  await learner.openLesson('presentSimple');
  await learner.tap('lesson.practise');
  await capture('level-select-locked');
});

describeScreenStates('Update', async ({ page, preview, learner, capture }) => {
  const { t } = learner;
  await learner.chooseLanguage();
  await learner.openFamily('presentSimple');
  await learner.downloadTense('presentSimple');
  await page.route('**/packs', async route => {
    const body = await (await route.fetch()).json();
    const packs = body.packs.map(pack => ({
      ...pack,
      version: pack.version + 1,
    }));
    await route.fulfill({ json: { ...body, packs } });
  });
  await preview.restart();
  await learner.openFamily('presentSimple');
  await learner.getText(t('download.update')).waitFor();
  await capture('tense-list-update');
});

describeScreenStates(
  'Mastered',
  async ({ page, preview, learner, capture }) => {
    await learner.chooseLanguage();
    await masterAllTenses(page, preview);
    await learner.getText('12/12').waitFor();
    await capture('home-all-mastered');

    await learner.startTense(LONGEST_TENSE_ID);
    await learner.getText(learner.t('lesson.examples')).waitFor();
    await capture('lesson-longest');
    await learner.startLevel(3);
    await learner.skipToQuestion(({ options }) => options.length === 4);
    await capture('exercise-hard');
    await learner.answerQuestion(false);
    await capture('exercise-hard-incorrect');
  },
);

describeScreenStates('Timeline', async ({ page, learner, capture }) => {
  const selectOption = key =>
    page.getByRole('radio', { name: learner.t(key), exact: true }).click();
  await learner.chooseLanguage();
  await learner.tap('comparison.title');
  for (const familyId of FAMILY_IDS) {
    await selectOption(`families.${familyId}.title`);
    for (const time of TIMES) {
      await selectOption(`times.${time}`);
      await capture(`timeline-${time}-${familyId}`);
    }
  }
});

describeScreenStates(
  'Recovery',
  async ({ page, preview, learner, capture }) => {
    const { t } = learner;
    await learner.chooseLanguage();
    await preview.updateSettings({ storageFailure: 'write' });
    await learner.startTense('presentSimple');
    await learner.tap('common.back');
    await learner.tap('common.back');
    await learner.getText(t('recovery.saveFailed')).waitFor();
    await capture('home-save-failed');

    await preview.updateSettings({ storageFailure: 'read' });
    await preview.restart();
    // The saved language cannot be read either.
    await page.getByRole('heading').waitFor();
    await capture('recovery');
  },
);
