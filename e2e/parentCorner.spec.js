const { createLearner } = require('./support/learner');
const { createParent } = require('./support/parent');
const { expect, test } = require('./support/preview');

let learner;
let parent;

test.beforeEach(async ({ page, preview }) => {
  learner = createLearner(page);
  parent = createParent(learner, page);
  await learner.chooseLanguage();
});

async function listPackFiles(preview) {
  const paths = await preview.listFiles();
  return paths.filter(path => path.startsWith('packs/')).sort();
}

async function finishFirstLevel(score) {
  await learner.startTense('presentSimple');
  await learner.completeLesson();
  await learner.startLevel(1);
  await learner.answerRound(score);
  await learner.tap('common.home');
}

test('acceptance 5: Parent Corner shows a score of 9 as the best', async ({
  page,
}) => {
  await finishFirstLevel(9);
  await parent.openParentCorner();

  const row = page.getByTestId('progress-presentSimple');
  await expect(row.getByLabel('Easy: 9/10')).toBeVisible();
  await expect(row).toContainText('Practising');
  await expect(row).toContainText('Attempts: 1 · Last practised: Today');
});

test('acceptance 11: a reset clears every tense and keeps the downloads', async ({
  page,
  preview,
}) => {
  await finishFirstLevel(9);
  const downloadedFiles = await listPackFiles(preview);
  await parent.openParentCorner();
  await learner.tap('reset.action');
  await learner.tap('reset.confirm');
  await expect(learner.getText('Not started')).toHaveCount(12);

  await preview.restart();
  await learner.openFamily('presentSimple');
  await expect(learner.getCard('Present Simple')).toHaveAccessibleName(
    /Not started/,
  );
  expect(await listPackFiles(preview)).toEqual(downloadedFiles);
  await preview.updateSettings({ isOffline: true });
  await learner.openLesson('presentSimple');
  await expect(page.getByTestId('lesson')).toBeVisible();
});

test('removing a pack deletes its files', async ({ preview }) => {
  await parent.openParentCorner();
  await parent.showSettings();
  await parent.openRow('downloads.title');
  await learner.getButton('Download: Present Simple').click();
  await learner.getButton('Remove: Present Simple').click({ timeout: 90_000 });
  await learner.tap('downloads.remove.action');

  await expect(learner.getText('0 MB used')).toBeVisible();
  await expect
    .poll(async () => (await preview.listFiles()).join())
    .not.toContain('presentSimple');
});

test('the gate lockout survives a restart', async ({ preview }) => {
  await learner.tap('home.parentCorner');
  await parent.missGate();
  await parent.missGate();
  await parent.missGate();
  await preview.restart();
  await learner.tap('home.parentCorner');

  await expect(learner.getText(/^Try again in \d+ s$/)).toBeVisible();
  await expect(parent.getGateQuestion()).toBeHidden();
});
