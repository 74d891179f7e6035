const { createParent } = require('../support/parent');
const { describeScreenStates } = require('../support/screenStates');

describeScreenStates(
  'Parent insights',
  async ({ page, preview, learner, capture }) => {
    const parent = createParent(learner, page);
    const scrollToHeading = key =>
      page
        .getByRole('heading', { name: learner.t(key) })
        .evaluate(element => element.scrollIntoView());
    await learner.chooseLanguage();
    await learner.startTense('pastSimple');
    await learner.startLevel(1);
    await learner.answerRound(4);
    await preview.updateSettings({ clockOffsetDays: 2 });
    await learner.tap('common.tryAgain');
    await learner.answerRound(3, 4);
    await preview.restart();

    await parent.openParentCorner();
    await scrollToHeading('insights.week.title');
    await capture('insights-week');
    await scrollToHeading('insights.mistakes.title');
    await capture('insights-mistakes');

    await preview.updateSettings({ clockOffsetDays: 9 });
    await preview.restart();
    await parent.openParentCorner();
    await scrollToHeading('insights.week.title');
    await capture('insights-no-practice');
  },
);
