import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText, Button, Row } from '../shared';

export default function WordBank({ words, onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('exercise.wordBank')}
      </AppText>
      <Row canWrap gap={spacing.sm}>
        {words.map(word => (
          <Button
            key={word}
            isCompact
            variant="outlined"
            label={word}
            style={styles.word}
            onPress={() => onSelect(word)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  word: { flexGrow: 1, maxWidth: '100%' },
});
