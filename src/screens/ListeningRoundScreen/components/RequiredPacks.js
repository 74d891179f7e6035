import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DownloadControl from '../../../components/DownloadControl';
import IllustrationTile from '../../../components/IllustrationTile';
import { Card, Row } from '../../../components/shared';
import StatusMessage from '../../../components/StatusMessage';
import TenseName from '../../../components/TenseName';
import { getFamilyTenses, getTense } from '../../../config/tenses';

/** Offers a simple tense for a time that no installed pack covers. */
export default function RequiredPacks({ installedTenseIds }) {
  const { t } = useTranslation();
  const coveredTimes = installedTenseIds.map(id => getTense(id).time);
  const tense = getFamilyTenses('simple').find(
    ({ time }) => !coveredTimes.includes(time),
  );
  return (
    <StatusMessage
      pose="think"
      title={t('listening.packsTitle')}
      message={t('listening.packsMessage')}
    >
      <Card>
        <Row>
          <IllustrationTile name={tense.illustration} palette={tense.palette} />
          <View style={styles.name}>
            <TenseName tenseId={tense.id} />
          </View>
        </Row>
        <DownloadControl tenseId={tense.id} />
      </Card>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
