import { TENSE_IDS } from '../config/tenses';
import { getAccess } from './access';

describe('getAccess', () => {
  it.each(['trial', 'active'])('opens everything for status %s', status => {
    expect(getAccess(status, { tenseId: 'pastPerfect', level: 3 })).toBe(
      'open',
    );
  });

  it('keeps the first tense of each family open after expiry', () => {
    const openTenseIds = TENSE_IDS.filter(
      tenseId => getAccess('expired', { tenseId }) === 'open',
    );
    expect(openTenseIds).toEqual([
      'presentSimple',
      'presentContinuous',
      'presentPerfect',
      'presentPerfectContinuous',
    ]);
  });

  it.each([
    { tenseId: 'presentSimple', level: 2 },
    { tenseId: 'presentSimple', level: 3 },
    { tenseId: 'pastSimple', level: 1 },
    { feature: 'tutor' },
  ])('requires a subscription for %j after expiry', resource => {
    expect(getAccess('expired', resource)).toBe('subscriptionRequired');
  });

  it('requires a connection, not a payment, for an unverified subscription', () => {
    expect(getAccess('unverified', { tenseId: 'pastSimple' })).toBe(
      'connectionRequired',
    );
  });
});
