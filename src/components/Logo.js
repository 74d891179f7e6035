import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { palettes } from '../config/theme';
import { AppText } from './shared';

/** The wordmark, in the interface language unless `language` is given. */
export default function Logo({ language, variant = 'display' }) {
  const { t } = useTranslation(undefined, { lng: language });
  return (
    <AppText role="heading" variant={variant} color={palettes.blue.edge}>
      {t('app.namePrefix')}
      <Text style={styles.suffix}>{t('app.nameSuffix')}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  suffix: { color: palettes.orange.fill },
});
