import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, palettes, sizes, spacing } from '../../config/theme';
import { AppText, Icon, RaisedPressable, Row } from '../shared';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function Key(pressableProps) {
  return (
    <RaisedPressable
      style={styles.key}
      faceStyle={styles.face}
      {...pressableProps}
    />
  );
}

export default function Keypad({ canSubmit, onDigit, onDelete, onSubmit }) {
  const { t } = useTranslation();

  const renderDigit = digit => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
      <AppText variant="title">{digit}</AppText>
    </Key>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap={spacing.sm} style={styles.row}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap={spacing.sm} style={styles.row}>
        <Key label={t('gate.delete')} onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Key>
        {renderDigit('0')}
        <Key
          label={t('gate.submit')}
          disabled={!canSubmit}
          faceColor={canSubmit ? palettes.blue.fill : palettes.neutral.tint}
          edgeColor={canSubmit ? palettes.blue.edge : colors.border}
          onPress={onSubmit}
        >
          <Icon
            name="check-bold"
            size={28}
            color={canSubmit ? colors.textOnFill : colors.textSecondary}
          />
        </Key>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, alignItems: 'stretch' },
  key: { flex: 1 },
  face: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
