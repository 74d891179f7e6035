import { Columns, TwoColumnGrid } from '../../../components/shared';
import useIsWideLayout from '../../../hooks/useIsWideLayout';

/** Four tiles: two rows of two, or one row in the wide layout. */
export default function TileGrid({ children }) {
  return useIsWideLayout() ? (
    <Columns alignItems="stretch">{children}</Columns>
  ) : (
    <TwoColumnGrid>{children}</TwoColumnGrid>
  );
}
