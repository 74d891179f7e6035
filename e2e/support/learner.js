const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { createTranslator } = require('./translator');

const QUESTION_COUNT = 10;
const DOWNLOAD_TIMEOUT_MS = 45_000;

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function getFamilyId(tenseId) {
  return tenseId.replace(/^(present|past|future)(.)/, (match, time, letter) =>
    letter.toLowerCase(),
  );
}

/** The actions of a child, through the interface in `language`. Answers come from the API. */
function createLearner(page, language = 'en') {
  const t = createTranslator(language);
  const packs = new Map();

  const getButton = name => page.getByRole('button', { name, exact: true });
  // Cards are labelled with their name, then a comma and their state.
  const getCard = name =>
    page.getByRole('button', {
      name: new RegExp(`^${escapeRegExp(name)}([,，]|$)`),
    });
  const getText = text =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const getPrompt = () => page.getByTestId('prompt').filter({ visible: true });
  const getFeedback = () => page.getByTestId('feedback');
  const tap = (key, values) => getButton(t(key, values)).click();

  async function fetchPack(tenseId) {
    if (!packs.has(tenseId)) {
      const response = await page.request.get(`/packs/${tenseId}`, {
        headers: { 'X-Install-Id': randomUUID() },
      });
      packs.set(tenseId, await response.json());
    }
    return packs.get(tenseId);
  }

  const chooseLanguage = () => tap('language.name');

  const openFamily = tenseId =>
    getCard(t(`families.${getFamilyId(tenseId)}.title`)).click();

  /** From the Tense List. */
  async function downloadTense(tenseId) {
    await fetchPack(tenseId);
    const name = t(`tenses.${tenseId}`);
    await getButton(`${t('download.start')}: ${name}`).click();
    await getCard(name).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  }

  /** From the Tense List. */
  const openLesson = tenseId => getCard(t(`tenses.${tenseId}`)).click();

  /** From Home: downloads the pack and opens its lesson. */
  async function startTense(tenseId) {
    await openFamily(tenseId);
    await downloadTense(tenseId);
    await openLesson(tenseId);
  }

  async function completeLesson() {
    await getText(t('lesson.commonMistake')).waitFor();
    await page.getByTestId('lesson').evaluate(element => {
      element.scrollTop = element.scrollHeight;
    });
    await getText(t('lesson.completed')).waitFor();
  }

  const getLevelCard = level => getCard(t(`levels.names.${level}`));

  /** From the Lesson. */
  async function startLevel(level) {
    await tap('lesson.practise');
    await getLevelCard(level).click();
  }

  /** Finds the question on screen among the packs fetched so far. */
  async function readQuestion() {
    const label = await getPrompt().getAttribute('aria-label');
    const createLabel = ({ prompt, hint }) =>
      prompt.replace('___', t('exercise.blank') + (hint && ` (${hint})`));
    return [...packs.values()]
      .flatMap(pack => pack.questions)
      .find(question => createLabel(question) === label);
  }

  async function submitAnswer(question, answer) {
    if (question.type === 'choice') {
      await page.getByRole('radio', { name: answer, exact: true }).click();
    } else {
      await page.getByRole('textbox').fill(answer);
    }
    await tap('exercise.check');
  }

  /** Leaves the feedback open, and returns the question. */
  async function answerQuestion(isCorrect) {
    const question = await readQuestion();
    const wrongAnswer =
      question.options.find(option => !question.answers.includes(option)) ??
      Object.keys(question.mistakes)[0];
    await submitAnswer(question, isCorrect ? question.answers[0] : wrongAnswer);
    await expect(getFeedback()).toContainText(
      t(`exercise.verdicts.${isCorrect ? 'correct' : 'incorrect'}`),
    );
    return question;
  }

  async function dismissFeedback() {
    await getFeedback().getByRole('button').last().click();
    await getFeedback().waitFor({ state: 'detached' });
  }

  /** Answers the first `score` questions correctly, and returns the questions asked. */
  async function answerRound(score, questionCount = QUESTION_COUNT) {
    const questions = [];
    for (let index = 0; index < questionCount; index += 1) {
      questions.push(await answerQuestion(index < score));
      await dismissFeedback();
    }
    return questions;
  }

  /** Answers correctly, through further attempts if necessary, until `predicate` holds. */
  async function skipToQuestion(predicate) {
    const retryButton = getButton(t('common.tryAgain'));
    for (;;) {
      await getPrompt().or(retryButton).waitFor();
      if (await retryButton.isVisible()) {
        await retryButton.click();
      }
      const question = await readQuestion();
      if (predicate(question)) {
        return question;
      }
      await answerRound(1, 1);
    }
  }

  /** From the Lesson: reads it and passes three levels. Ends on Results. */
  async function masterOpenTense() {
    await completeLesson();
    await startLevel(1);
    await answerRound(QUESTION_COUNT);
    await tap('results.nextLevel');
    await answerRound(QUESTION_COUNT);
    await tap('results.nextLevel');
    await answerRound(QUESTION_COUNT);
  }

  return {
    t,
    tap,
    getButton,
    getCard,
    getText,
    getPrompt,
    getFeedback,
    getLevelCard,
    fetchPack,
    chooseLanguage,
    openFamily,
    downloadTense,
    openLesson,
    startTense,
    completeLesson,
    startLevel,
    readQuestion,
    submitAnswer,
    answerQuestion,
    dismissFeedback,
    answerRound,
    skipToQuestion,
    masterOpenTense,
  };
}

module.exports = { createLearner };
