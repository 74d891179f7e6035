import { useTranslation } from 'react-i18next';
import { Button, Screen } from './shared';
import StatusMessage from './StatusMessage';

/** Replaces the app after a failure. `cause` is crash or storage. */
export default function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
      }
    >
      <StatusMessage
        pose="think"
        title={t('recovery.title')}
        message={t(`recovery.${cause}`)}
      />
    </Screen>
  );
}
