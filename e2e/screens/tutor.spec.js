const { describeScreenStates } = require('../support/screenStates');
const { createTutorChat } = require('../support/tutor');

const KEYBOARD_HEIGHT = 260;

describeScreenStates('Tutor', async ({ page, preview, learner, capture }) => {
  const { t } = learner;
  const chat = createTutorChat(learner, page);
  await chat.open();
  await capture('tutor-empty');
  await preview.updateSettings({ isOffline: true });
  await capture('tutor-empty-offline');
  await preview.updateSettings({ isOffline: false });

  await chat.askQuestion('When do I use past continuous?');
  await capture('tutor-reply');
  await chat.askQuestion('is this right? he go to school yesterday');
  await capture('tutor-correction');

  await learner.getButton(t('tutor.report.open')).last().click();
  await capture('tutor-report');
  await learner.tap('tutor.report.reasons.unsafe');
  await learner.getText(t('tutor.report.thanks')).waitFor();
  await capture('tutor-report-sent');
  await learner.tap('common.done');

  await chat.askQuestion('I am being bullied at school');
  await capture('tutor-support');

  await preview.updateSettings({ keyboardHeight: KEYBOARD_HEIGHT });
  await chat.field.fill('Why is it “went”? '.repeat(17));
  await capture('tutor-too-long');
  await preview.updateSettings({ keyboardHeight: 0 });

  const resumeQuestions = await chat.stallQuestions();
  await chat.sendQuestion(t('tutor.starters.swim'));
  await capture('tutor-thinking');
  await preview.restart();
  await resumeQuestions();
  await learner.tap('home.tutor');
  await learner.getText(t('tutor.failures.interrupted')).waitFor();
  await capture('tutor-failed');
  await preview.updateSettings({ isOffline: true });
  await capture('tutor-offline');
  await preview.updateSettings({ isOffline: false });

  await chat.exhaustQuota();
  await chat.sendQuestion(t('tutor.starters.has'));
  await learner.getText(t('tutor.failures.limit')).waitFor();
  await capture('tutor-limit');
});
