import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../config/theme';
import { AppText, IconButton, ProgressBar, Row } from '../shared';

export default function RoundHeader({ questionNumber, answeredCount, total }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <ProgressBar
        label={t('exercise.counter', { questionNumber, total })}
        fraction={answeredCount / total}
        style={styles.progressBar}
      />
      <AppText variant="label">{`${questionNumber}/${total}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingLeft: spacing.sm, paddingTop: spacing.xs },
  progressBar: { flex: 1 },
});
