import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import DownloadControl from '../../../components/DownloadControl';
import IllustrationTile from '../../../components/IllustrationTile';
import LockBadge from '../../../components/LockBadge';
import {
  AppText,
  Card,
  IconCircle,
  RaisedPressable,
  Row,
} from '../../../components/shared';
import TenseName from '../../../components/TenseName';
import TenseStateBadge from '../../../components/TenseStateBadge';
import Timeline from '../../../components/Timeline';
import { LEVELS } from '../../../config/constants';
import { colors, spacing } from '../../../config/theme';
import useIsWideLayout from '../../../hooks/useIsWideLayout';
import { selectAccess } from '../../../state/selectors/access';
import { selectPackDownload } from '../../../state/selectors/packs';
import { selectTenseProgress } from '../../../state/selectors/progress';
import { getBestScore, getTenseState } from '../../../utils/mastery';
import { calculateStars } from '../../../utils/stars';
import LevelStars from './LevelStars';

function TenseSummary({ tense, progress, access, isInstalled, trailingIcon }) {
  const tenseState = getTenseState(progress);
  const isWide = useIsWideLayout();
  const hasStarted = tenseState !== 'notStarted';
  return (
    <>
      <Row style={isWide && styles.wideTitleRow}>
        <IllustrationTile name={tense.illustration} palette={tense.palette} />
        <View style={styles.titles}>
          <TenseName tenseId={tense.id} />
          <AppText variant="detail" color={colors.textSecondary}>
            {tense.example}
          </AppText>
        </View>
        {trailingIcon && (
          <IconCircle
            icon={trailingIcon}
            color={colors.textOnFill}
            backgroundColor={tense.palette.fill}
          />
        )}
      </Row>
      {isWide && <Timeline tenseId={tense.id} />}
      <Row canWrap gap={spacing.sm}>
        <TenseStateBadge tenseState={tenseState} />
        {access !== 'open' && <LockBadge access={access} />}
      </Row>
      {(isInstalled || hasStarted) && (
        <LevelStars tenseId={tense.id} progress={progress} />
      )}
    </>
  );
}

export default function TenseCard({ tense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tenseId = tense.id;
  const progress = useSelector(state => selectTenseProgress(state, tenseId));
  const access = useSelector(state => selectAccess(state, { tenseId }));
  const isInstalled = useSelector(
    state => selectPackDownload(state, tenseId).isInstalled,
  );
  const cardStyle = useIsWideLayout() ? styles.wideCard : styles.card;
  const isOpen = access === 'open';
  const summaryProps = { tense, progress, access, isInstalled };

  if (isOpen && !isInstalled) {
    return (
      <Card style={cardStyle}>
        <TenseSummary {...summaryProps} />
        <DownloadControl tenseId={tenseId} />
      </Card>
    );
  }

  const labelParts = [
    t(`tenses.${tenseId}`),
    t(`tenseStates.${getTenseState(progress)}`),
    !isOpen && t(`locks.${access}`),
    ...LEVELS.map(level =>
      t('levels.starSummary', {
        level: t(`levels.names.${level}`),
        starCount: calculateStars(getBestScore(progress, level)),
      }),
    ),
  ];
  return (
    <View style={styles.container}>
      <RaisedPressable
        label={labelParts.filter(Boolean).join(', ')}
        faceStyle={cardStyle}
        onPress={() => navigation.navigate('Lesson', { tenseId })}
      >
        <TenseSummary {...summaryProps} trailingIcon={isOpen && 'play'} />
      </RaisedPressable>
      {isOpen && <DownloadControl tenseId={tenseId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  wideCard: { gap: spacing.xl, padding: spacing.lg },
  card: { gap: spacing.sm, padding: spacing.md },
  // Fits a two-line name, so the timelines of neighbouring cards align.
  wideTitleRow: { minHeight: 80 },
  titles: { flex: 1 },
});
