import { useTranslation } from 'react-i18next';
import useThunkRunner from '../hooks/useThunkRunner';
import { syncSubscription } from '../state/purchaseThunks';
import { Button } from './shared';

/** Checks the subscription now, without waiting for the next automatic retry. */
export default function CheckAgainButton() {
  const { t } = useTranslation();
  const { runThunk, getButtonState } = useThunkRunner();
  return (
    <Button
      icon="refresh"
      label={t('common.tryAgain')}
      onPress={() => runThunk('sync', syncSubscription())}
      {...getButtonState('sync')}
    />
  );
}
