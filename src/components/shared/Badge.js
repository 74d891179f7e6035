import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, palette }) {
  return (
    <View style={[styles.badge, { backgroundColor: palette.tint }]}>
      {icon && <Icon name={icon} size={17} color={palette.edge} />}
      <AppText variant="caption" color={palette.edge} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
