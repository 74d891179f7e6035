import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Row,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components/shared';
import StatusScreen from '../../../components/StatusScreen';
import { TENSES } from '../../../config/tenses';
import { palettes, spacing } from '../../../config/theme';

/** `round` is null while it loads. */
export default function ReviewIntroduction({ round, onStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = <ScreenHeader title={t('review.title')} />;

  if (round === null) {
    return (
      <Screen header={header}>
        <Skeleton heights={[160, 60, 60]} />
      </Screen>
    );
  }
  if (round.questions.length === 0) {
    return (
      <StatusScreen
        header={header}
        footer={
          <Button
            icon="book-open-variant"
            label={t('review.empty.action')}
            onPress={() => navigation.popToTop()}
          />
        }
        pose="think"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      />
    );
  }

  const tenses = TENSES.filter(({ id }) =>
    round.questions.some(question => question.tenseId === id),
  );
  return (
    <StatusScreen
      header={header}
      footer={
        <Button
          icon="play"
          label={t('common.start')}
          palette={palettes.correct}
          onPress={onStart}
        />
      }
      illustration={round.kind === 'due' ? 'alarm-clock' : 'open-book'}
      pose={round.kind === 'due' ? 'wave' : 'cheer'}
      title={t(`review.${round.kind}.title`)}
      message={t(`review.${round.kind}.message`, {
        count: round.questions.length,
      })}
    >
      <Row canWrap gap={spacing.sm} style={styles.tenses}>
        {tenses.map(({ id, palette }) => (
          <Badge key={id} label={t(`tenses.${id}`)} palette={palette} />
        ))}
      </Row>
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  tenses: { justifyContent: 'center' },
});
