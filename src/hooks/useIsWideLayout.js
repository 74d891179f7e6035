import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { sizes } from '../config/theme';

/** True on a landscape tablet, where there is room for columns. */
export default function useIsWideLayout() {
  return useSafeAreaFrame().width >= sizes.wideLayoutMinWidth;
}
