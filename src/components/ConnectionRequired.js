import { useTranslation } from 'react-i18next';
import CheckAgainButton from './CheckAgainButton';
import { Screen, ScreenHeader } from './shared';
import StatusMessage from './StatusMessage';

/** Stands in for locked content while a subscription needs an online check. */
export default function ConnectionRequired() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('locks.connectionRequired')} />}
      footer={<CheckAgainButton />}
    >
      <StatusMessage
        pose="offline"
        title={t('connectionRequired.title')}
        message={t('connectionRequired.message')}
      />
    </Screen>
  );
}
