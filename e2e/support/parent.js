const GATE_QUESTION_PATTERN = /^(\d+) × (\d+) =$/;

/** The actions of a parent, in the language of `learner` (see createLearner). */
function createParent(learner, page) {
  const { t, tap, getButton, getCard, getText } = learner;

  const getGateQuestion = () => getText(GATE_QUESTION_PATTERN);

  async function typeGateAnswer(answer) {
    for (const digit of String(answer)) {
      await getButton(digit).click();
    }
  }

  async function passGate() {
    const question = await getGateQuestion().textContent();
    const [, first, second] = question.match(GATE_QUESTION_PATTERN);
    await typeGateAnswer(first * second);
    await tap('gate.submit');
  }

  async function missGate() {
    await typeGateAnswer(1);
    await tap('gate.submit');
  }

  /** From Home. */
  async function openParentCorner() {
    await tap('home.parentCorner');
    await passGate();
  }

  /** From Parent Corner. */
  const showSettings = () =>
    page
      .getByRole('radio', { name: t('parentCorner.sections.settings') })
      .click();

  /** From the settings. `titleKey` is the translation key of the row's label. */
  const openRow = titleKey => getCard(t(titleKey)).click();

  /** From Home. */
  async function openSubscription() {
    await openParentCorner();
    await showSettings();
    await openRow('subscription.title');
  }

  const getPlan = plan =>
    page.getByRole('radio', { name: t(`paywall.plans.${plan}.name`) });

  return {
    getGateQuestion,
    getPlan,
    typeGateAnswer,
    passGate,
    missGate,
    openParentCorner,
    showSettings,
    openRow,
    openSubscription,
  };
}

module.exports = { createParent };
