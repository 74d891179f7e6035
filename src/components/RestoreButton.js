import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../state/purchaseThunks';
import { Button } from './shared';

/** `runner` is the screen's useThunkRunner. */
export default function RestoreButton({ runner }) {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="outlined"
      icon="restore"
      label={t('store.restore')}
      onPress={() => runner.runThunk('restore', restorePurchases())}
      {...runner.getButtonState('restore')}
    />
  );
}
