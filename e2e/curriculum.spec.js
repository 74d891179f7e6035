const { createLearner } = require('./support/learner');
const { expect, test } = require('./support/preview');

const TEST_TIMEOUT_MS = 20 * 60_000;
const TENSE_IDS = [
  'Simple',
  'Continuous',
  'Perfect',
  'PerfectContinuous',
].flatMap(family => ['present', 'past', 'future'].map(time => time + family));

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('all twelve packs download, play and are mastered', async ({
  page,
  preview,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const learner = createLearner(page);
  await learner.chooseLanguage();

  for (const tenseId of TENSE_IDS) {
    const [sentence] = (await learner.fetchPack(tenseId)).sentences;
    await learner.startTense(tenseId);
    await learner.getButton(sentence.text).click();
    await expect(page.getByTestId('spoken-word')).toBeVisible();
    await learner.masterOpenTense();
    await learner.tap('common.home');
  }

  await expect(learner.getText('12/12')).toBeVisible();
  await expect(
    learner.getText('You mastered all twelve tenses!'),
  ).toBeVisible();
});
