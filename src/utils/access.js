import { getFamilyTenses, getTense } from '../config/tenses';

function isFreeResource({ tenseId, level = 1 }) {
  if (!tenseId) {
    return false;
  }
  const [firstTense] = getFamilyTenses(getTense(tenseId).familyId);
  return firstTense.id === tenseId && level === 1;
}

/**
 * Decides whether `resource`, either { tenseId, level } or { feature: 'tutor' }, may be opened.
 * Returns open, subscriptionRequired or connectionRequired.
 */
export function getAccess(entitlementStatus, resource) {
  if (['trial', 'active'].includes(entitlementStatus)) {
    return 'open';
  }
  if (isFreeResource(resource)) {
    return 'open';
  }
  return entitlementStatus === 'unverified'
    ? 'connectionRequired'
    : 'subscriptionRequired';
}
