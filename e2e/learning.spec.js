const { createLearner } = require('./support/learner');
const { expect, test } = require('./support/preview');

let learner;

test.beforeEach(async ({ page, preview }) => {
  learner = createLearner(page);
  await learner.chooseLanguage();
});

test('check 1: a fresh install shows 0/12 and four unstarted families', async ({
  page,
}) => {
  await expect(learner.getText('0/12')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /, 0 of 3 mastered$/ }),
  ).toHaveCount(4);
});

test('check 2: a downloaded lesson plays and completes offline', async ({
  page,
  preview,
}) => {
  const { sentences } = await learner.fetchPack('presentSimple');
  await learner.openFamily('presentSimple');
  await learner.downloadTense('presentSimple');
  await preview.updateSettings({ isOffline: true });
  await preview.restart();

  await learner.openFamily('presentSimple');
  await learner.openLesson('presentSimple');
  await learner.getButton(sentences[0].text).click();

  await expect
    .poll(async () => (await preview.listPlaybacks())[0]?.positionSeconds)
    .toBeGreaterThan(0.2);
  await learner.completeLesson();
});

test('check 3: level 2 of Past Simple is locked at 6 and unlocked at 7', async ({
  page,
}) => {
  await learner.startTense('pastSimple');
  await learner.startLevel(1);
  await learner.answerRound(6);
  await learner.tap('results.backToTense');
  await learner.tap('lesson.practise');
  await expect(learner.getLevelCard(2)).toBeDisabled();

  await learner.getLevelCard(1).click();
  await learner.answerRound(7);
  await learner.tap('results.backToTense');
  await learner.tap('lesson.practise');
  await expect(learner.getLevelCard(2)).toBeEnabled();
});

test('check 4: " Has  eaten " is marked correct', async () => {
  test.slow();
  await learner.startTense('presentPerfect');
  await learner.startLevel(1);
  const question = await learner.skipToQuestion(
    ({ type, answers }) => type === 'blank' && answers[0] === 'has eaten',
  );

  await learner.submitAnswer(question, ' Has  eaten ');

  await expect(learner.getFeedback()).toContainText('Correct!');
});

test('check 5: 9/10 shows three stars and survives a kill on Results', async ({
  page,
  preview,
}) => {
  await learner.startTense('presentSimple');
  await learner.startLevel(1);
  await learner.answerRound(9);
  await expect(page.getByRole('img', { name: '3 of 3 stars' })).toBeVisible();

  await preview.restart();

  await learner.getButton('Continue: Present Simple').click();
  await learner.tap('lesson.practise');
  await expect(learner.getLevelCard(1)).toContainText('Best: 9/10');
});

test('check 6: the lesson and 8/10 at level 3 make 1/12, offline', async ({
  preview,
}) => {
  await learner.startTense('presentSimple');
  await preview.updateSettings({ isOffline: true });
  await learner.completeLesson();
  await learner.startLevel(1);
  await learner.answerRound(7);
  await learner.tap('results.nextLevel');
  await learner.answerRound(7);
  await learner.tap('results.nextLevel');
  await learner.answerRound(8);
  await expect(
    learner.getText('You mastered the Present Simple!'),
  ).toBeVisible();

  await learner.tap('common.home');

  await expect(learner.getText('1/12')).toBeVisible();
  await expect(learner.getButton('Up next: Present Continuous')).toBeVisible();
  await learner.openFamily('presentSimple');
  await expect(learner.getCard('Present Simple')).toContainText('Mastered');
});

test('a missing audio file is downloaded again on reconnection', async ({
  preview,
}) => {
  const [sentence] = (await learner.fetchPack('presentSimple')).sentences;
  const fileName = sentence.audioUrl.split('/').pop();
  await learner.startTense('presentSimple');
  await preview.updateSettings({ isOffline: true });
  const path = (await preview.listFiles()).find(item =>
    item.endsWith(fileName),
  );
  await preview.deleteFile(path);
  await learner.getButton(sentence.text).click();
  await expect(learner.getText(learner.t('audio.missing'))).toBeVisible();

  await preview.updateSettings({ isOffline: false });

  await expect.poll(preview.listFiles).toContain(path);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the field and Check stay visible with large text and the keyboard open', async ({
    page,
    preview,
  }) => {
    const keyboardHeight = 253;
    await learner.startTense('futurePerfectContinuous');
    await learner.startLevel(1);
    await learner.skipToQuestion(({ type }) => type === 'blank');

    await preview.updateSettings({ textScalePercent: 200, keyboardHeight });

    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect(learner.getButton('Check')).toBeInViewport({ ratio: 1 });
  });
});
