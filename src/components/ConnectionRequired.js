import { useTranslation } from 'react-i18next';
import CheckAgainButton from './CheckAgainButton';
import { ScreenHeader } from './shared';
import StatusScreen from './StatusScreen';

/** Stands in for locked content while a subscription needs an online check. */
export default function ConnectionRequired() {
  const { t } = useTranslation();
  return (
    <StatusScreen
      header={<ScreenHeader title={t('locks.connectionRequired')} />}
      footer={<CheckAgainButton />}
      pose="offline"
      title={t('connectionRequired.title')}
      message={t('connectionRequired.message')}
    />
  );
}
