import { contentColumn, sizes } from '../config/theme';
import useIsWideLayout from './useIsWideLayout';

const wideContentColumn = {
  ...contentColumn,
  maxWidth: sizes.wideContentMaxWidth,
};

/** Returns the centring style of a screen's content, which widens if it `hasColumns`. */
export default function useContentColumn(hasColumns) {
  return useIsWideLayout() && hasColumns ? wideContentColumn : contentColumn;
}
