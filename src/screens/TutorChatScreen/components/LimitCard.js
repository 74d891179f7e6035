import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Mascot from '../../../components/Mascot';
import { AppText, Button, Card, Row } from '../../../components/shared';
import { palettes } from '../../../config/theme';
import useToday from '../../../hooks/useToday';
import { selectQuotaResetTime } from '../../../state/selectors/tutor';
import { getLocalDate } from '../../../utils/calendar';

const { purple } = palettes;

export default function LimitCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const resetsAt = useSelector(selectQuotaResetTime);
  // The server's day ends at midnight in its own time zone, which may not be the device's.
  const isResetToday = resetsAt !== null && getLocalDate(resetsAt) === today;

  return (
    <Card style={styles.card}>
      <Row>
        <Mascot pose="sleep" width={64} />
        <AppText
          role="heading"
          variant="heading"
          color={purple.edge}
          style={styles.title}
        >
          {t('tutor.limit.title')}
        </AppText>
      </Row>
      <AppText>
        {t(isResetToday ? 'tutor.limit.laterToday' : 'tutor.limit.tomorrow')}
      </AppText>
      <AppText variant="detail" color={purple.edge}>
        {t('tutor.limit.askAdult')}
      </AppText>
      <Button
        isCompact
        icon="pencil"
        label={t('tutor.limit.action')}
        palette={purple}
        onPress={() => navigation.popToTop()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: purple.tint, borderColor: purple.tint },
  title: { flex: 1 },
});
