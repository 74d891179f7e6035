import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, palettes, sizes, spacing } from '../../config/theme';
import { AppText, Icon, RaisedPressable } from '../shared';
import { VERDICTS } from './verdicts';

const ICON_SIZE = 26;
const SELECTED = { palette: palettes.blue, icon: 'radiobox-marked' };

/** `verdictName` is correct, incorrect, or null for an option that is not marked. */
export default function ChoiceButton({
  label,
  leadingIcon,
  isSelected,
  verdictName,
  isCompact = false,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const { palette, icon } =
    VERDICTS[verdictName] ?? (isSelected ? SELECTED : {});
  const color = palette?.edge ?? colors.text;
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      label={
        verdictName ? `${label}, ${t(`exercise.marks.${verdictName}`)}` : label
      }
      faceColor={palette?.tint}
      edgeColor={palette?.fill}
      faceStyle={[styles.face, isCompact && styles.compactFace]}
      {...pressableProps}
    >
      <View style={styles.iconSlot}>
        {leadingIcon && (
          <Icon name={leadingIcon} size={ICON_SIZE} color={color} />
        )}
      </View>
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.iconSlot}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compactFace: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  iconSlot: { width: ICON_SIZE },
  label: { flex: 1, textAlign: 'center' },
});
