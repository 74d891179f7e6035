import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CHINESE, ENGLISH } from '../config/constants';
import { selectUiLanguage } from '../state/selectors/settings';
import { Button, Screen } from './shared';
import StatusMessage from './StatusMessage';

/**
 * Replaces the app after a failure. `cause` is crash or storage. If the saved language is unknown,
 * the message appears in both.
 */
export default function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  const language = useSelector(selectUiLanguage);
  const messages = (language ? [language] : [ENGLISH, CHINESE]).map(lng =>
    t(`recovery.${cause}`, { lng }),
  );
  return (
    <Screen
      footer={
        <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
      }
    >
      <StatusMessage
        pose="think"
        title={t('recovery.title')}
        message={messages.join('\n')}
      />
    </Screen>
  );
}
