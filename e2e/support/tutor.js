const { expect } = require('@playwright/test');

const DAILY_QUESTION_LIMIT = 20;

/** The actions of `learner` in Tutor Chat. */
function createTutorChat(learner, page) {
  const { t } = learner;
  const field = page.getByRole('textbox', { name: t('tutor.form.label') });
  const replies = page.getByTestId('reply');
  const getQuota = count => learner.getText(t('tutor.remaining', { count }));

  /** From the language screen of a fresh install. */
  async function open() {
    await learner.chooseLanguage();
    await learner.tap('home.tutor');
    await getQuota(DAILY_QUESTION_LIMIT).waitFor();
  }

  async function sendQuestion(question) {
    await field.fill(question);
    await learner.tap('tutor.form.send');
  }

  /** Waits for the reply, and returns its locator. */
  async function askQuestion(question) {
    const replyCount = await replies.count();
    await sendQuestion(question);
    await expect(replies).toHaveCount(replyCount + 1);
    return replies.last();
  }

  async function exhaustQuota() {
    while (!(await getQuota(0).isVisible())) {
      await askQuestion('Since or for?');
    }
  }

  /** Leaves each later question unanswered, until the returned function is called. */
  async function stallQuestions() {
    await page.route('**/tutor', route =>
      route.request().method() === 'POST' ? undefined : route.continue(),
    );
    return () => page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  return {
    field,
    replies,
    getQuota,
    open,
    sendQuestion,
    askQuestion,
    exhaustQuota,
    stallQuestions,
  };
}

module.exports = { createTutorChat };
