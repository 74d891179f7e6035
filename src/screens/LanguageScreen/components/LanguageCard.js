import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, RaisedPressable } from '../../../components/shared';
import { spacing } from '../../../config/theme';

export default function LanguageCard({ language, palette, onPress }) {
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <RaisedPressable
      label={t('language.name')}
      accessibilityLanguage={language}
      faceColor={palette.tint}
      edgeColor={palette.fill}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <AppText variant="display" color={palette.edge}>
        {t('language.greeting')}
      </AppText>
      <AppText variant="label">{t('language.name')}</AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});
