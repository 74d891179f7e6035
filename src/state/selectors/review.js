import { isReviewDue } from '../../utils/reviewSchedule';
import { selectIsLocked } from './access';
import { selectInstalledVersion } from './packs';

/** Items whose pack is removed or locked stay scheduled, and return when it is available. */
export const selectDueReviewItems = (state, date) =>
  Object.values(state.review.items).filter(
    item =>
      isReviewDue(item, date) &&
      selectInstalledVersion(state, item.tenseId) !== undefined &&
      !selectIsLocked(state, item),
  );
