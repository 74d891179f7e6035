import { DAY_MS, OFFLINE_WINDOW_DAYS, TRIAL_DAYS } from '../config/constants';

const TRIAL_MS = TRIAL_DAYS * DAY_MS;
const OFFLINE_WINDOW_MS = OFFLINE_WINDOW_DAYS * DAY_MS;

// Nothing can be downloaded before the first request, so a first launch that precedes it by more
// than this was read from a wrong clock.
const MAX_FIRST_REQUEST_DELAY_MS = 30 * DAY_MS;

export const INITIAL_CLOCK = { deviceTime: 0, rollbackMs: 0 };

/** Records a reading of the device clock. `rollbackMs` is the sum of its backward jumps. */
export function advanceClock(clock, deviceTime) {
  return {
    deviceTime,
    rollbackMs: clock.rollbackMs + Math.max(0, clock.deviceTime - deviceTime),
  };
}

const getMonotonicTime = clock => clock.deviceTime + clock.rollbackMs;

const parseTime = isoString => (isoString ? Date.parse(isoString) : null);

function correctFirstLaunchTime({ firstLaunchAt, clock }, response) {
  const clockLagMs = parseTime(response.serverTime) - getMonotonicTime(clock);
  const correctedTime = firstLaunchAt + Math.max(0, clockLagMs);
  const firstRequestAt = parseTime(response.trialEndsAt) - TRIAL_MS;
  return firstRequestAt - correctedTime > MAX_FIRST_REQUEST_DELAY_MS
    ? firstRequestAt
    : correctedTime;
}

/** Converts the server's entitlement `response`, received at `clock`, to the next `lastCheck`. */
export function createCheck({ firstLaunchAt, clock, lastCheck }, response) {
  return {
    status: response.status,
    plan: response.plan,
    willRenew: response.willRenew,
    expiresAt: parseTime(response.expiresAt),
    trialEndsAt: parseTime(response.trialEndsAt),
    serverTime: parseTime(response.serverTime),
    deviceTime: clock.deviceTime,
    checkedAt: getMonotonicTime(clock),
    trialStartedAt:
      lastCheck?.trialStartedAt ??
      correctFirstLaunchTime({ firstLaunchAt, clock }, response),
  };
}

function describeTrial(remainingMs) {
  return remainingMs > 0
    ? {
        status: 'trial',
        trialDaysLeft: Math.min(TRIAL_DAYS, Math.ceil(remainingMs / DAY_MS)),
      }
    : { status: 'expired', trialDaysLeft: 0 };
}

/**
 * Returns { status, trialDaysLeft }. The status is trial, active, expired, or unverified for a
 * subscription that needs an online check. While `canReachServer`, that check is imminent, so a
 * subscription stays active whatever the clock says.
 */
export function getEntitlement({
  firstLaunchAt,
  clock,
  lastCheck,
  canReachServer,
}) {
  const time = getMonotonicTime(clock);
  if (lastCheck === null) {
    return describeTrial((firstLaunchAt ?? time) + TRIAL_MS - time);
  }

  const elapsedMs = time - lastCheck.checkedAt;
  const serverTime = lastCheck.serverTime + elapsedMs;
  if (lastCheck.status === 'trial') {
    const latestTime = Math.max(serverTime, lastCheck.deviceTime + elapsedMs);
    return describeTrial(
      Math.min(
        lastCheck.trialEndsAt - serverTime,
        lastCheck.trialStartedAt + TRIAL_MS - latestTime,
      ),
    );
  }
  if (lastCheck.status === 'expired') {
    return { status: 'expired', trialDaysLeft: 0 };
  }

  const isHonoured =
    elapsedMs <= OFFLINE_WINDOW_MS &&
    (lastCheck.willRenew || serverTime < lastCheck.expiresAt);
  return {
    status: isHonoured || canReachServer ? 'active' : 'unverified',
    trialDaysLeft: 0,
  };
}
