import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText, Row } from './shared';

/** `children` on the left and `note` on the right, or below when both do not fit. */
export default function TitleRow({ note, children }) {
  return (
    <Row canWrap gap={0} style={styles.row}>
      <View style={styles.title}>{children}</View>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.note}
      >
        {note}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  title: { flexShrink: 1, paddingRight: spacing.sm },
  note: { flexShrink: 1 },
});
