const { createLearner } = require('./support/learner');
const { expect, test } = require('./support/preview');

let learner;

test.beforeEach(async ({ page, preview }) => {
  learner = createLearner(page);
  await learner.chooseLanguage();
});

/** From Home, and back to Home. */
async function downloadTenses(tenseIds) {
  for (const tenseId of tenseIds) {
    await learner.openFamily(tenseId);
    await learner.downloadTense(tenseId);
    await learner.tap('common.back');
  }
}

test.describe('Review, offline', () => {
  let missedQuestion;

  test.beforeEach(async ({ preview }) => {
    await learner.startTense('presentSimple');
    await preview.updateSettings({ isOffline: true });
    await learner.startLevel(1);
    missedQuestion = (await learner.answerRound(9)).at(-1);
  });

  test('Results goes over the mistake at once', async () => {
    await learner.tap('results.fixMistakes');

    expect(await learner.answerRound(1, 1)).toEqual([missedQuestion]);
    await expect(learner.getText('All correct!')).toBeVisible();
  });

  test('a missed question comes back after one day, then three', async ({
    preview,
  }) => {
    async function openHomeOnDay(clockOffsetDays) {
      await preview.updateSettings({ clockOffsetDays });
      await preview.restart();
    }

    await openHomeOnDay(1);
    await learner.getButton('Review, 1 to review').click();
    await learner.tap('common.start');
    expect(await learner.answerRound(1, 1)).toEqual([missedQuestion]);
    await learner.tap('common.done');

    await openHomeOnDay(3);
    await expect(learner.getButton('Review')).toBeVisible();
    await openHomeOnDay(4);
    await expect(learner.getButton('Review, 1 to review')).toBeVisible();
  });
});

test.describe('Time machine, offline', () => {
  test.beforeEach(async ({ preview }) => {
    await downloadTenses(['presentSimple', 'pastSimple']);
    await preview.updateSettings({ isOffline: true });
    await learner.tap('comparison.title');
  });

  test('the sentence follows the time, form and scene, and is spoken', async ({
    page,
  }) => {
    for (const name of ['Past', 'Question', 'Riding a bike']) {
      await page.getByRole('radio', { name, exact: true }).click();
    }

    await expect(
      learner.getButton('Did Hop ride a bike?').getByTestId('spoken-word'),
    ).toBeVisible();
    await expect(
      page.getByRole('img', { name: /in the past and is finished/ }),
    ).toBeVisible();
  });

  test('a tense that is not downloaded asks to connect', async ({ page }) => {
    await page.getByRole('radio', { name: 'Future' }).click();

    await expect(learner.getText('Connect to download')).toBeVisible();
  });

  test('the listening round marks the time of each sentence heard', async ({
    page,
    preview,
  }) => {
    const { scenes } = await learner.fetchPack('pastSimple');
    await learner.tap('listening.title');

    for (let questionNumber = 1; questionNumber <= 6; questionNumber += 1) {
      await learner.getText(`${questionNumber}/6`).waitFor();
      await page.getByRole('radio', { name: 'Past' }).click({ trial: true });
      const { path } = (await preview.listPlaybacks()).findLast(item =>
        item.path.includes('packs/'),
      );
      const isPast = scenes.some(({ audioUrl }) =>
        path.endsWith(audioUrl.split('/').pop()),
      );
      await page
        .getByRole('radio', { name: isPast ? 'Past' : 'Now or every day' })
        .click();
      await learner.dismissFeedback();
    }

    await expect(learner.getText('All correct!')).toBeVisible();
  });
});

test.describe('Verbs, offline', () => {
  test.beforeEach(async ({ preview }) => {
    await downloadTenses(['pastSimple']);
    await preview.updateSettings({ isOffline: true });
    await learner.tap('verbs.title');
  });

  test('a verb is found by its Chinese meaning and spoken', async ({
    page,
    preview,
  }) => {
    await page.getByRole('textbox').fill('游泳');
    await learner.getButton('swim, swam, swum, 游泳').click();

    await expect
      .poll(async () => (await preview.listPlaybacks())[0]?.positionSeconds)
      .toBeGreaterThan(0.2);
  });

  test('the self-test asks the starred verb', async ({ page }) => {
    await page.getByRole('textbox').fill('bought');
    await page.getByRole('checkbox', { name: 'Star buy for my test' }).click();
    await learner.getButton('Test my stars (1)').click();

    await page
      .getByRole('textbox', { name: 'Type your answer' })
      .fill('bought');
    await learner.tap('exercise.check');
    await learner.dismissFeedback();

    await expect(learner.getText('All correct!')).toBeVisible();
  });
});
