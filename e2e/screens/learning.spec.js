const { describeScreenStates } = require('../support/screenStates');

const TENSE_ID = 'presentSimple';
const KEYBOARD_HEIGHT = 260;

describeScreenStates(
  'Download',
  async ({ page, preview, learner, capture }) => {
    const { t } = learner;
    await learner.getButton(t('language.name')).waitFor();
    await capture('language');
    await learner.chooseLanguage();
    await learner.getText('0/12').waitFor();
    await capture('home-new');

    await learner.openFamily('presentPerfectContinuous');
    await capture('tense-list-new');
    await preview.updateSettings({ isOffline: true });
    await learner.getText(t('download.offline')).first().waitFor();
    await capture('tense-list-offline');
    await learner.tap('common.back');

    await page.getByRole('button', { name: t('home.nextStep.start') }).click();
    await capture('lesson-offline');
    await preview.updateSettings({ isOffline: false });
    const downloadButton = page.getByRole('button', {
      name: t('download.start'),
    });
    await downloadButton.waitFor();
    await capture('lesson-not-downloaded');

    const heldRoute = new Promise(resolve => {
      page.route('**/audio/*', resolve, { times: 1 });
    });
    await downloadButton.click();
    const audioRoute = await heldRoute;
    await capture('lesson-downloading');
    await audioRoute.abort();
    await learner.getText(t('download.errors.network')).waitFor();
    await capture('lesson-download-failed');
  },
);

describeScreenStates('Lesson', async ({ page, preview, learner, capture }) => {
  const { t } = learner;
  const { sentences } = await learner.fetchPack(TENSE_ID);
  await learner.chooseLanguage();
  await learner.startTense(TENSE_ID);
  await learner.getButton(sentences[0].text).waitFor();
  await capture('lesson');

  await preview.updateSettings({ isOffline: true });
  const fileName = sentences[1].audioUrl.split('/').pop();
  const paths = await preview.listFiles();
  await preview.deleteFile(paths.find(path => path.endsWith(fileName)));
  await learner.getButton(sentences[1].text).click();
  await learner.getText(t('audio.missing')).waitFor();
  await learner.getButton(sentences[0].text).click();
  await page.getByTestId('spoken-word').waitFor();
  await capture('lesson-speaking-and-muted');

  await learner.completeLesson();
  await capture('lesson-completed');
  await learner.tap('lesson.practise');
  await capture('level-select-new');
});

describeScreenStates(
  'Exercise',
  async ({ page, preview, learner, capture }) => {
    await learner.chooseLanguage();
    await learner.startTense(TENSE_ID);
    await learner.startLevel(1);

    await learner.tap('common.close');
    await capture('exercise-leave');
    await learner.tap('exercise.leave.stay');

    await learner.skipToQuestion(({ type }) => type === 'blank');
    await capture('exercise-blank');
    await preview.updateSettings({ keyboardHeight: KEYBOARD_HEIGHT });
    await page.getByRole('textbox').fill('go');
    await capture('exercise-keyboard');
    await preview.updateSettings({ keyboardHeight: 0 });

    for (const type of ['blank', 'choice']) {
      for (const isCorrect of [true, false]) {
        await learner.skipToQuestion(question => question.type === type);
        await learner.answerQuestion(isCorrect);
        await capture(
          `exercise-${type}-${isCorrect ? 'correct' : 'incorrect'}`,
        );
        await learner.dismissFeedback();
      }
    }

    await learner.skipToQuestion(({ type }) => type === 'choice');
    await page.getByRole('radio').first().click();
    await capture('exercise-choice');
    await learner.tap('exercise.check');
    await learner.tap('exercise.why');
    await capture('exercise-why');
  },
);

describeScreenStates('Results', async ({ learner, capture }) => {
  await learner.chooseLanguage();
  await learner.startTense(TENSE_ID);
  await learner.completeLesson();
  await learner.startLevel(1);
  await learner.answerRound(4);
  await capture('results-no-stars');
  await learner.tap('common.tryAgain');
  await learner.answerRound(9);
  await capture('results-three-stars');
  await learner.tap('results.nextLevel');
  await learner.answerRound(7);
  await learner.tap('results.nextLevel');
  await learner.answerRound(8);
  await capture('results-mastered');

  await learner.tap('results.backToTense');
  await learner.tap('lesson.practise');
  await capture('level-select-mastered');
  await learner.tap('common.back');
  await learner.tap('common.back');
  await capture('tense-list-mastered');
  await learner.tap('common.back');
  await capture('home-progress');
});
