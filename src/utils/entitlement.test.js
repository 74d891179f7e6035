import fc from 'fast-check';
import { DAY_MS } from '../config/constants';
import {
  advanceClock,
  createCheck,
  getEntitlement,
  INITIAL_CLOCK,
} from './entitlement';

const START_TIME = Date.UTC(2027, 0, 4);
const PROPERTY_OPTIONS = { seed: 1 };

const formatTime = time => new Date(time).toISOString();

/** Simulates an install and its server. The device clock is `skewDays` ahead of the true time. */
function createInstall({ skewDays = 0 } = {}) {
  let trueTime = START_TIME;
  let deviceTime = trueTime + skewDays * DAY_MS;
  let trialEndsAt = null;
  const state = {
    firstLaunchAt: deviceTime,
    clock: advanceClock(INITIAL_CLOCK, deviceTime),
    lastCheck: null,
  };

  function shiftClock(days) {
    deviceTime += days * DAY_MS;
    state.clock = advanceClock(state.clock, deviceTime);
  }

  function checkOnline(fields) {
    trialEndsAt ??= trueTime + 10 * DAY_MS;
    state.lastCheck = createCheck(state, {
      status: trueTime < trialEndsAt ? 'trial' : 'expired',
      plan: null,
      expiresAt: null,
      willRenew: false,
      trialEndsAt: formatTime(trialEndsAt),
      serverTime: formatTime(trueTime),
      ...fields,
    });
  }

  const readEntitlement = (canReachServer = false) =>
    getEntitlement({ ...state, canReachServer });

  return {
    shiftClock,
    checkOnline,
    advanceDays(days) {
      trueTime += days * DAY_MS;
      shiftClock(days);
    },
    correctClock: () => shiftClock((trueTime - deviceTime) / DAY_MS),
    subscribe: ({ paidDays = 30, willRenew = true } = {}) =>
      checkOnline({
        status: 'active',
        plan: 'monthly',
        expiresAt: formatTime(trueTime + paidDays * DAY_MS),
        willRenew,
      }),
    getStatus: canReachServer => readEntitlement(canReachServer).status,
    getDaysLeft: () => readEntitlement().trialDaysLeft,
  };
}

describe('the trial', () => {
  it.each([
    [0, 10],
    [0.5, 10],
    [9.5, 1],
  ])('has, after %d days, %i days left', (elapsedDays, expected) => {
    const install = createInstall();
    install.checkOnline();
    install.advanceDays(elapsedDays);
    expect(install.getDaysLeft()).toBe(expected);
  });

  it('ends after exactly 10 days without any check', () => {
    const install = createInstall();
    install.advanceDays(10);
    expect(install.getStatus()).toBe('expired');
  });

  it('counts from the first launch when the first check is later', () => {
    const install = createInstall();
    install.advanceDays(4);
    install.checkOnline();
    expect(install.getDaysLeft()).toBe(6);
  });

  it('ends when the clock is 11 days ahead, although the server says trial', () => {
    const install = createInstall();
    install.shiftClock(11);
    install.checkOnline();
    expect(install.getStatus(true)).toBe('expired');
  });

  it('survives a first launch on a clock that was corrected from years behind', () => {
    const install = createInstall({ skewDays: -2000 });
    install.correctClock();
    install.checkOnline();
    expect(install.getDaysLeft()).toBe(10);
  });

  it('is not extended by a rollback before the first check', () => {
    const install = createInstall();
    install.advanceDays(9);
    install.shiftClock(-9);
    install.checkOnline();
    expect(install.getDaysLeft()).toBe(1);
  });

  it('does not resume after a refund', () => {
    const install = createInstall();
    install.checkOnline({ status: 'expired', plan: 'monthly' });
    expect(install.getStatus()).toBe('expired');
  });
});

describe('a subscription offline', () => {
  it.each([
    [7, 'active'],
    [7.25, 'unverified'],
  ])('is, %d days after the check, %s', (elapsedDays, expected) => {
    const install = createInstall();
    install.subscribe();
    install.advanceDays(elapsedDays);
    expect(install.getStatus()).toBe(expected);
  });

  it.each([
    [true, 'active'],
    [false, 'unverified'],
  ])('past its expiry with willRenew %s is %s', (willRenew, expected) => {
    const install = createInstall();
    install.subscribe({ paidDays: 1, willRenew });
    install.advanceDays(2);
    expect(install.getStatus()).toBe(expected);
  });
});

describe('for any history of the device clock', () => {
  const skewArbitrary = fc.integer({ min: -4000, max: 4000 });
  const createStepsArbitrary = maxShiftDays =>
    fc.array(
      fc.record({
        elapsedDays: fc.integer({ min: 0, max: 3 }),
        shiftDays: fc.integer({ min: -400, max: maxShiftDays }),
        isOnline: fc.boolean(),
      }),
      { maxLength: 8 },
    );

  /** Returns the true number of days that the steps took. */
  function runSteps(install, steps, onOnlineStep) {
    for (const { elapsedDays, shiftDays, isOnline } of steps) {
      install.advanceDays(elapsedDays);
      install.shiftClock(shiftDays);
      if (isOnline) {
        onOnlineStep?.();
      }
    }
    return steps.reduce((sum, step) => sum + step.elapsedDays, 0);
  }

  it('rollbacks leave the true number of trial days', () => {
    fc.assert(
      fc.property(skewArbitrary, createStepsArbitrary(0), (skewDays, steps) => {
        const install = createInstall({ skewDays });
        install.checkOnline();
        const dayCount = runSteps(install, steps, install.checkOnline);
        expect(install.getDaysLeft()).toBe(Math.max(0, 10 - dayCount));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rollbacks leave the offline window at 7 true days', () => {
    fc.assert(
      fc.property(skewArbitrary, createStepsArbitrary(0), (skewDays, steps) => {
        const install = createInstall({ skewDays });
        install.subscribe();
        const dayCount = runSteps(install, steps);
        expect(install.getStatus()).toBe(
          dayCount > 7 ? 'unverified' : 'active',
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('a check on a corrected clock gives the true number of trial days', () => {
    fc.assert(
      fc.property(
        skewArbitrary,
        createStepsArbitrary(400),
        (skewDays, steps) => {
          const install = createInstall({ skewDays });
          install.checkOnline();
          const dayCount = runSteps(install, steps, install.checkOnline);
          install.correctClock();
          install.checkOnline();
          expect(install.getDaysLeft()).toBe(Math.max(0, 10 - dayCount));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('a subscriber who can reach the server stays active', () => {
    fc.assert(
      fc.property(
        skewArbitrary,
        createStepsArbitrary(400),
        (skewDays, steps) => {
          const install = createInstall({ skewDays });
          install.subscribe();
          runSteps(install, steps, install.subscribe);
          expect(install.getStatus(true)).toBe('active');
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
