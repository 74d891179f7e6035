import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { contentColumn, sizes } from '../../config/theme';

const wideContentColumn = {
  ...contentColumn,
  maxWidth: sizes.wideContentMaxWidth,
};

/** True on a landscape tablet, where there is room for columns. */
export function useIsWideLayout() {
  return useSafeAreaFrame().width >= sizes.wideLayoutMinWidth;
}

/** Returns the centring style of a screen's content, which widens if it `hasColumns`. */
export function useContentColumn(hasColumns) {
  return useIsWideLayout() && hasColumns ? wideContentColumn : contentColumn;
}
