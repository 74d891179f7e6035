import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import Mascot from '../Mascot';
import { AppText, Card, Row } from '../shared';

export default function EmptyInsights() {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Mascot pose="think" width={52} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('insights.empty.title')}
        </AppText>
      </Row>
      <AppText variant="detail" color={colors.textSecondary}>
        {t('insights.empty.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
