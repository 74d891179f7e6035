import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DownloadControl from '../../../components/DownloadControl';
import { Badge, Row } from '../../../components/shared';
import StatusScreen from '../../../components/StatusScreen';
import { getFamilyTenses, getTense } from '../../../config/tenses';

/** Offers a simple tense for a time that no installed pack covers. */
export default function RequiredPacks({ header, installedTenseIds }) {
  const { t } = useTranslation();
  const coveredTimes = installedTenseIds.map(id => getTense(id).time);
  const tense = getFamilyTenses('simple').find(
    ({ time }) => !coveredTimes.includes(time),
  );
  return (
    <StatusScreen
      header={header}
      footer={<DownloadControl tenseId={tense.id} />}
      pose="think"
      illustration={tense.illustration}
      title={t('listening.packsTitle')}
      message={t('listening.packsMessage')}
    >
      <Row style={styles.tense}>
        <Badge label={t(`tenses.${tense.id}`)} palette={tense.palette} />
      </Row>
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  tense: { justifyContent: 'center' },
});
