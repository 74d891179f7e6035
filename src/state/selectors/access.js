import { getAccess } from '../../utils/access';
import { selectEntitlementStatus } from './entitlement';

export const selectAccess = (state, resource) =>
  getAccess(selectEntitlementStatus(state), resource);

export const selectIsLocked = (state, resource) =>
  selectAccess(state, resource) !== 'open';
