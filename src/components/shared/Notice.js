import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** An inline status or error. A screen reader speaks it on appearance if `isAnnounced`. */
export default function Notice({
  icon,
  message,
  palette,
  isAnnounced = false,
}) {
  useAnnouncement(isAnnounced && message);
  return (
    <Row
      gap={spacing.sm}
      style={[styles.notice, { backgroundColor: palette.tint }]}
    >
      <Icon name={icon} color={palette.edge} />
      <AppText variant="detail" color={palette.edge} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.md,
    padding: spacing.md,
  },
  message: { flexShrink: 1 },
});
