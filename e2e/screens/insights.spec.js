const { createParent } = require('../support/parent');
const { describeScreenStates } = require('../support/screenStates');

describeScreenStates(
  'Parent insights',
  async ({ page, preview, learner, capture }) => {
    const parent = createParent(learner, page);
    await learner.chooseLanguage();
    await parent.openParentCorner();
    await capture('insights-empty');
    await learner.tap('common.back');

    await learner.startTense('pastSimple');
    await learner.startLevel(1);
    await learner.answerRound(4);
    await preview.updateSettings({ clockOffsetDays: 2 });
    await learner.tap('common.tryAgain');
    await learner.answerRound(3, 4);
    await preview.restart();

    await parent.openParentCorner();
    await capture('insights-week');
    await page
      .getByRole('heading', { name: learner.t('insights.mistakes.title') })
      .evaluate(element => element.scrollIntoView());
    await capture('insights-mistakes');

    await preview.updateSettings({ clockOffsetDays: 9 });
    await preview.restart();
    await parent.openParentCorner();
    await capture('insights-no-practice');
  },
);
