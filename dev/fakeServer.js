import { createFakePackRoutes } from './fakePackRoutes';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAY_COUNT = 10;
const PLAN_DAY_COUNTS = { monthly: 30, yearly: 365 };
const DAILY_QUESTION_LIMIT = 20;
const TUTOR_ANSWERS = {
  en: 'Use **has** with he, she and it.\n> She has a cat.',
  'zh-Hant': 'he、she 和 it 後面用 **has**。\n> She has a cat.',
};

const formatTime = timeMs => new Date(timeMs).toISOString();
const buildError = (status, code, fields) => ({
  status,
  body: { code, detail: `Fake server error: ${code}`, ...fields },
});

const FAULTS = {
  network: () => Promise.reject(new Error('Network request failed')),
  stall: () => new Promise(() => {}),
  captivePortal: () => ({ status: 200, body: '<html>Sign in to Wi-Fi</html>' }),
  serverError: () => buildError(500, 'server_error'),
};

function encodeBody(body) {
  if (body instanceof Uint8Array) {
    return body;
  }
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return new TextEncoder().encode(text);
}

/** An in-memory API for one install. `sendRequest` is a transport (transport.js). */
export function createFakeServer({ clock, computeSha256 }) {
  const packRoutes = createFakePackRoutes(computeSha256);
  const trialEndsAt = clock.now() + TRIAL_DAY_COUNT * DAY_MS;
  const requests = [];
  const questionCounts = new Map();
  let faults = [];
  let delayMs = 0;
  let subscription = null;

  const getDayIndex = () => Math.floor(clock.now() / DAY_MS);
  const getQuestionCount = () => questionCounts.get(getDayIndex()) ?? 0;
  const getQuota = () => ({
    remaining: DAILY_QUESTION_LIMIT - getQuestionCount(),
    resetsAt: formatTime((getDayIndex() + 1) * DAY_MS),
  });

  function getEntitlement() {
    const unpaidStatus = clock.now() < trialEndsAt ? 'trial' : 'expired';
    return {
      status: subscription?.expiresAt > clock.now() ? 'active' : unpaidStatus,
      plan: subscription?.plan ?? null,
      expiresAt: subscription && formatTime(subscription.expiresAt),
      willRenew: subscription?.expiresAt > clock.now(),
      trialEndsAt: formatTime(trialEndsAt),
      serverTime: formatTime(clock.now()),
    };
  }

  function answerQuestion({ body }) {
    if (getEntitlement().status === 'expired') {
      return buildError(403, 'entitlement_expired');
    }
    if (getQuota().remaining === 0) {
      return buildError(429, 'daily_limit_reached', getQuota());
    }
    questionCounts.set(getDayIndex(), getQuestionCount() + 1);
    return {
      status: 200,
      body: {
        answer: TUTOR_ANSWERS[body.lang],
        remaining: getQuota().remaining,
        kind: 'grammar',
        tenseId: 'presentSimple',
        verdict: null,
        followUps: ['When do I use have?'],
        sourceId: 'sample',
      },
    };
  }

  function verifyPurchase({ body }) {
    const plan = body.receipt.match(/^dev:(monthly|yearly):/)?.[1];
    if (!plan) {
      return buildError(400, 'invalid_receipt');
    }
    const expiresAt = clock.now() + PLAN_DAY_COUNTS[plan] * DAY_MS;
    subscription = { plan, expiresAt };
    return {
      status: 200,
      body: { ...getEntitlement(), purchaseStatus: 'active' },
    };
  }

  const routes = [
    ...packRoutes.routes,
    [/^GET \/tutor$/, () => ({ status: 200, body: getQuota() })],
    [/^POST \/tutor$/, answerQuestion],
    [/^POST \/tutor\/reports$/, () => ({ status: 204, body: '' })],
    [/^GET \/entitlement$/, () => ({ status: 200, body: getEntitlement() })],
    [/^POST \/purchases$/, verifyPurchase],
  ];

  function routeRequest(request) {
    for (const [pattern, handleRequest] of routes) {
      const match = `${request.method} ${request.path}`.match(pattern);
      if (match) {
        return handleRequest(request, match[1]);
      }
    }
    return buildError(404, 'not_found');
  }

  async function createResponse(request) {
    const { fault } =
      faults.find(({ pathPrefix }) => request.path.startsWith(pathPrefix)) ??
      {};
    if (typeof fault === 'string') {
      return FAULTS[fault]();
    }
    const response = await routeRequest(request);
    return fault ? fault(response) : response;
  }

  return {
    /** Every request so far, as `{ method, path, headers, body }`. */
    requests,

    /** Serves `pack`, from buildSamplePack, in place of its tense's pack. */
    publishPack: packRoutes.publishPack,

    async sendRequest({ method, url, headers, body }) {
      const path = new URL(url).pathname;
      const request = { method, path, headers, body: body && JSON.parse(body) };
      requests.push(request);
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      const response = await createResponse(request);
      return { ...response, body: encodeBody(response.body) };
    },

    /**
     * Applies `fault` to the paths that start with `pathPrefix`: a key of
     * FAULTS, or a function that maps the normal response to another.
     */
    addFault(pathPrefix, fault) {
      faults.unshift({ pathPrefix, fault });
    },

    clearFaults() {
      faults = [];
    },

    setDelay(milliseconds) {
      delayMs = milliseconds;
    },

    refundSubscription() {
      subscription = null;
    },
  };
}
