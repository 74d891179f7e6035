import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText, Row } from '../shared';

/** `children` on the left and `note` on the right, or below when both do not fit. */
export default function TitleRow({ note, children }) {
  return (
    <Row canWrap gap={spacing.sm} style={styles.row}>
      {children}
      <AppText variant="caption" color={colors.textSecondary}>
        {note}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});
