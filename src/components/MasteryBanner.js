import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { TENSES } from '../config/tenses';
import { colors, palettes } from '../config/theme';
import { selectMasteredTenseIds } from '../state/selectors/progress';
import Illustration from './Illustration';
import { AppText, Card } from './shared';

/** Celebrates the mastery of `tenseId`, or of all twelve tenses once that is reached. */
export default function MasteryBanner({ tenseId }) {
  const { t } = useTranslation();
  const hasMasteredAll =
    useSelector(selectMasteredTenseIds).length === TENSES.length;
  return (
    <Card style={styles.banner}>
      <Illustration name={hasMasteredAll ? 'crown' : 'trophy'} size={48} />
      <AppText variant="heading" color={palettes.gold.edge} style={styles.text}>
        {hasMasteredAll
          ? t('mastery.allTenses')
          : t('mastery.oneTense', { tense: t(`tenses.${tenseId}`) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palettes.gold.tint,
    borderColor: colors.star,
  },
  text: { flex: 1 },
});
