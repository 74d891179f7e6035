import { DAY_MS } from '../../src/config/constants';
import { progressReset } from '../../src/state/actions';
import { readClock } from '../../src/state/entitlementThunks';
import {
  downloadPack,
  removePack,
  startPackMaintenance,
} from '../../src/state/packThunks';
import {
  finishAttempt,
  recordAnswer,
  startAttempt,
} from '../../src/state/progressThunks';
import { purchasePlan, syncSubscription } from '../../src/state/purchaseThunks';
import { loadReviewRound } from '../../src/state/reviewThunks';
import { chooseFirstLanguage } from '../../src/state/settingsThunks';
import { createAppStore } from '../../src/state/store';
import { gradeAnswer } from '../../src/utils/grading';
import { createFakeServices } from '../createFakeServices';
import { createFakeBilling } from '../fakeBilling';
import { buildSamplePack } from '../samplePack';
import { advanceTime } from './packTestApp';

export const TENSE_IDS = ['presentSimple', 'pastSimple'];

const TRIAL_MS = 10 * DAY_MS;
const OFFLINE_WINDOW_MS = 7 * DAY_MS;

// One question a level keeps the downloads quick.
const PACKS = TENSE_IDS.map(tenseId => buildSamplePack(tenseId)).map(pack => ({
  ...pack,
  questions: pack.questions.filter(({ id }) => id.endsWith('-1')),
  scenes: [],
}));

const findQuestion = ({ tenseId, level }) =>
  PACKS.find(pack => pack.tenseId === tenseId).questions.find(
    question => question.level === level,
  );

/**
 * The real store under fake timers, beside `model`, an independent record of what has happened.
 * The device clock can differ from the server's.
 */
export async function createSimulation() {
  const services = createFakeServices();
  const { clock: serverClock, billing, fakes } = services;
  const startTime = serverClock.now();
  const model = {
    completedAttempts: [],
    isOnline: true,
    isSubscribed: false,
    // When the server last reported an active subscription, or null if its last report differed
    confirmedAt: null,
  };
  let clockOffsetMs = 0;
  let store;
  let stopMaintenance;

  async function startApp() {
    const clock = { now: () => serverClock.now() + clockOffsetMs };
    ({ store } = createAppStore({ ...services, clock }));
    await advanceTime();
    stopMaintenance = store.dispatch(startPackMaintenance());
  }

  function startAttemptWithMiss(params) {
    const attempt = store.dispatch(startAttempt(params));
    const question = findQuestion(params);
    store.dispatch(recordAnswer(question, gradeAnswer(question, 'wrong')));
    return attempt;
  }

  const actions = {
    abandonAttempt: startAttemptWithMiss,
    completeAttempt(params) {
      store.dispatch(finishAttempt(startAttemptWithMiss(params), params.score));
      model.completedAttempts.push(params);
    },
    resetProgress() {
      store.dispatch(progressReset());
      model.completedAttempts = [];
    },
    downloadPack: tenseId => store.dispatch(downloadPack(tenseId)),
    removePack: tenseId => store.dispatch(removePack(tenseId)),
    advanceClock: milliseconds => serverClock.advance(milliseconds),
    shiftDeviceClock(milliseconds) {
      clockOffsetMs += milliseconds;
    },
    async purchasePlan() {
      if (model.isOnline) {
        await store.dispatch(purchasePlan('yearly'));
        model.isSubscribed = true;
      }
    },
    refundPurchase() {
      fakes.server.refundSubscription();
      // The store stops listing a refunded purchase.
      Object.assign(billing, createFakeBilling({ store: billing.store }));
      model.isSubscribed = false;
    },
    setOnline(isOnline) {
      fakes.netInfo.setOnline(isOnline);
      model.isOnline = isOnline;
    },
    restartApp() {
      stopMaintenance();
      return startApp();
    },
  };

  /** Runs `actions[name]`, then what useSubscriptionSync does on a return to the foreground. */
  async function performAction(name, argument) {
    await actions[name](argument);
    store.dispatch(readClock());
    if (model.isOnline) {
      await store.dispatch(syncSubscription());
      model.confirmedAt = model.isSubscribed ? serverClock.now() : null;
    }
    await advanceTime();
  }

  const isEntitled = () =>
    serverClock.now() - startTime < TRIAL_MS ||
    (model.confirmedAt !== null &&
      serverClock.now() - model.confirmedAt <= OFFLINE_WINDOW_MS);

  PACKS.forEach(fakes.server.publishPack);
  await startApp();
  await store.dispatch(chooseFirstLanguage('en'));
  await performAction('setOnline', true);

  return {
    model,
    performAction,
    isEntitled,
    getState: () => store.getState(),
    loadReviewQuestions: async () =>
      (await store.dispatch(loadReviewRound())).questions,
  };
}
