import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, palettes } from '../config/theme';
import { AppText } from './shared';

export default function ScoreText({ score, total }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('results.score', { score, total })}
    >
      <AppText
        variant="display"
        color={colors.textSecondary}
        style={styles.fraction}
      >
        <Text style={styles.score}>{score}</Text>/{total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fraction: { textAlign: 'center', lineHeight: 72 },
  score: { fontSize: 60, color: palettes.orange.fill },
});
