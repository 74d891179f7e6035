import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/shared';
import { radii, spacing } from '../../../config/theme';
import useContentLanguage from '../../../hooks/useContentLanguage';

export default function SignalWords({ words, palette }) {
  const { isChinese } = useContentLanguage();
  return (
    <Row canWrap gap={spacing.sm}>
      {words.map(({ textEn, textZh }) => (
        <View
          key={textEn}
          style={[styles.chip, { backgroundColor: palette.tint }]}
        >
          <AppText variant="label" color={palette.edge}>
            {textEn}
          </AppText>
          {isChinese && <AppText variant="caption">{textZh}</AppText>}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
