import { getAccess } from '../../utils/access';

export const selectEntitlementStatus = () => 'trial';

export const selectAccess = (state, resource) =>
  getAccess(selectEntitlementStatus(state), resource);

export const selectIsLocked = (state, resource) =>
  selectAccess(state, resource) !== 'open';
