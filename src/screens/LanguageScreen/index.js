import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import HeroScreen from '../../components/HeroScreen';
import Logo from '../../components/Logo';
import Mascot from '../../components/Mascot';
import { AppText, TwoColumnGrid } from '../../components/shared';
import { CHINESE, ENGLISH } from '../../config/constants';
import { palettes, spacing } from '../../config/theme';
import { chooseFirstLanguage } from '../../state/settingsThunks';
import LanguageCard from './components/LanguageCard';

const LANGUAGE_OPTIONS = [
  { language: ENGLISH, palette: palettes.blue },
  { language: CHINESE, palette: palettes.orange },
];

/** The first launch. No language is chosen yet, so its text appears in both. */
export default function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const hero = (
    <View style={styles.hero}>
      <Logo language={ENGLISH} />
      <Logo language={CHINESE} variant="title" />
      <Mascot width="54%" style={styles.mascot} />
    </View>
  );

  return (
    <HeroScreen hasInnerTrees hero={hero}>
      <View style={styles.titles}>
        {LANGUAGE_OPTIONS.map(({ language }) => (
          <AppText key={language} variant="heading" style={styles.title}>
            {t('language.title', { lng: language })}
          </AppText>
        ))}
      </View>
      <TwoColumnGrid>
        {LANGUAGE_OPTIONS.map(({ language, palette }) => (
          <LanguageCard
            key={language}
            language={language}
            palette={palette}
            onPress={() => dispatch(chooseFirstLanguage(language))}
          />
        ))}
      </TwoColumnGrid>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xxl,
  },
  mascot: { maxWidth: 240, marginVertical: spacing.md },
  titles: { gap: spacing.xs, paddingVertical: spacing.sm },
  title: { textAlign: 'center' },
});
