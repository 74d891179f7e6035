import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Illustration from '../../../components/Illustration';
import Logo from '../../../components/Logo';
import MascotCard from '../../../components/MascotCard';
import {
  AppText,
  IconButton,
  ProgressBar,
  Row,
} from '../../../components/shared';
import { TENSES } from '../../../config/tenses';
import { colors, spacing } from '../../../config/theme';
import { selectMasteredTenseIds } from '../../../state/selectors/progress';

export default function HomeHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const masteredCount = useSelector(selectMasteredTenseIds).length;

  return (
    <>
      <Row style={styles.spreadRow}>
        <Logo />
        <IconButton
          icon="account-lock"
          color={colors.textSecondary}
          label={t('home.parentCorner')}
          onPress={() => navigation.navigate('ParentCorner')}
        />
      </Row>
      <MascotCard pose={masteredCount === TENSES.length ? 'cheer' : 'wave'}>
        <Row canWrap gap={0} style={styles.spreadRow}>
          <AppText variant="label" style={styles.title}>
            {t('home.tensesMastered')}
          </AppText>
          <AppText variant="heading">{`${masteredCount}/${TENSES.length}`}</AppText>
        </Row>
        <Row gap={spacing.sm}>
          <ProgressBar
            label={t('home.tensesMastered')}
            fraction={masteredCount / TENSES.length}
            color={colors.star}
            style={styles.progressBar}
          />
          <Illustration name="trophy" size={28} />
        </Row>
      </MascotCard>
    </>
  );
}

const styles = StyleSheet.create({
  spreadRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  progressBar: { flex: 1 },
});
