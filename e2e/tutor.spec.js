const { createLearner } = require('./support/learner');
const { expect, test } = require('./support/preview');
const { createTutorChat } = require('./support/tutor');

let learner;
let chat;

const waitForPost = (page, path) =>
  page.waitForResponse(
    response =>
      response.request().method() === 'POST' && response.url().endsWith(path),
  );

test.beforeEach(async ({ page, preview }) => {
  learner = createLearner(page);
  chat = createTutorChat(learner, page);
  await chat.open();
});

test('acceptance 7: with 中文 selected, the reply is in Traditional Chinese and has no link', async ({
  page,
}) => {
  await page.getByRole('radio', { name: '中文' }).click();
  const reply = await chat.askQuestion('When do I use past continuous?');

  await expect(reply).toContainText('過去進行式');
  await expect(reply).not.toContainText(/[过进时动词这说]/);
  await expect(reply).not.toContainText(/https?:|www\.|\.(com|org|net)\b/);
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('acceptance 8: question 21 is refused with a friendly message', async ({
  page,
}) => {
  await chat.exhaustQuota();
  const response = waitForPost(page, '/tutor');
  await chat.sendQuestion('Was or were?');

  expect((await response).status()).toBe(429);
  await expect(
    learner.getText(learner.t('tutor.failures.limit')),
  ).toBeVisible();
  await expect(
    learner.getText(learner.t('tutor.limit.title')),
  ).toBeInViewport();
  await expect(chat.replies).toHaveCount(20);
});

test('a child who needs help is answered after the daily limit', async () => {
  await chat.exhaustQuota();

  const reply = await chat.askQuestion('I am being bullied at school');

  await expect(reply).toContainText('tell a grown-up you trust');
});

for (const language of ['EN', '中文']) {
  test(`every ${language} starter gets a grammar answer`, async ({ page }) => {
    await page.getByRole('radio', { name: language }).click();
    const starters = await page
      .getByRole('group', { name: learner.t('tutor.suggestions') })
      .getByRole('button')
      .evaluateAll(chips => chips.map(chip => chip.ariaLabel));
    expect(starters).toHaveLength(5);

    for (const starter of starters) {
      const response = waitForPost(page, '/tutor');
      await chat.askQuestion(starter);
      expect((await (await response).json()).kind, starter).toBe('grammar');
    }
  });
}

test('a double tap on a chip sends one question', async () => {
  await learner.getButton('Since or for?').dblclick({ delay: 60 });
  await chat.askQuestion('Was or were?');
  await expect(chat.getQuota(18)).toBeVisible();
  await expect(chat.replies).toHaveCount(2);
});

test('a reply leads to a follow-up and to its lesson', async ({ page }) => {
  await chat.askQuestion('When do I use past continuous?');
  await page
    .getByRole('group', { name: learner.t('tutor.suggestions') })
    .getByRole('button')
    .first()
    .click();
  await expect(chat.replies).toHaveCount(2);

  await learner.getButton('Learn Past Continuous').first().click();
  await expect(
    page.getByRole('heading', { name: 'Past Continuous' }),
  ).toBeVisible();
});

test('the server accepts a report', async ({ page }) => {
  await chat.askQuestion('Past tense of swim?');
  await learner.tap('tutor.report.open');
  const response = waitForPost(page, '/tutor/reports');
  await learner.tap('tutor.report.reasons.confusing');
  expect((await response).status()).toBe(204);
});

test('a question in flight at a restart returns as failed and can be retried', async ({
  preview,
}) => {
  const resumeQuestions = await chat.stallQuestions();
  await chat.sendQuestion('Past tense of swim?');
  await preview.restart();
  await resumeQuestions();

  await learner.tap('home.tutor');
  await learner.getButton('Try again: Past tense of swim?').click();
  await expect(chat.replies).toContainText('swam');
});

test('typed text survives a lost connection and a restart', async ({
  preview,
}) => {
  await chat.field.fill('Since or');
  await preview.updateSettings({ isOffline: true });
  await expect(chat.field).not.toBeEditable();
  await learner.tap('common.back');
  await preview.updateSettings({ isOffline: false });
  await preview.restart();

  await learner.tap('home.tutor');
  await expect(chat.field).toHaveValue('Since or');
});

test('composition at character 298 is not cut off', async ({ page }) => {
  const prefix = '問'.repeat(298);
  await chat.field.fill(prefix);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'shi tai',
    selectionStart: 7,
    selectionEnd: 7,
  });
  await expect(chat.field).toHaveValue(`${prefix}shi tai`);
  await session.send('Input.insertText', { text: '時態' });
  await expect(chat.field).toHaveValue(`${prefix}時態`);

  await chat.field.press('Enter');
  await expect(chat.replies).toHaveCount(1);
  await expect(chat.field).toHaveValue('');
});

test.describe('on a small phone with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the keyboard hides neither the field nor Send', async ({ preview }) => {
    await preview.updateSettings({
      textScalePercent: 200,
      keyboardHeight: 260,
    });
    await chat.field.fill('a '.repeat(160));
    await expect(chat.field).toBeInViewport({ ratio: 0.95 });
    await expect(learner.getButton('Send')).toBeInViewport({ ratio: 1 });
  });
});
