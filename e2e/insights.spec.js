const { createLearner } = require('./support/learner');
const { createParent } = require('./support/parent');
const { expect, test } = require('./support/preview');

test('offline, a parent sees the week, the weak tense and a corrected mistake', async ({
  page,
  preview,
}) => {
  const learner = createLearner(page);
  const parent = createParent(learner, page);
  await learner.chooseLanguage();
  await learner.startTense('pastSimple');
  await preview.updateSettings({ isOffline: true });
  await learner.startLevel(1);
  const missedQuestions = (await learner.answerRound(3)).slice(3);
  await preview.updateSettings({ clockOffsetDays: 1 });
  await preview.restart();
  await parent.openParentCorner();

  await expect(learner.getText('10 questions · 30% right')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /day: 10 questions$/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Today: 0 questions' }),
  ).toBeVisible();
  await expect(learner.getText('3 of the last 10 right')).toBeVisible();
  const correction = await page
    .getByText(/^Correct: /)
    .first()
    .textContent();
  expect(
    missedQuestions.map(({ answers }) => `Correct: ${answers[0]}`),
  ).toContain(correction);
});
