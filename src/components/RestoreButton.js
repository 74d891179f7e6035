import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../state/purchaseThunks';
import StoreButton from './StoreButton';

/** `runner` is the screen's useThunkRunner. */
export default function RestoreButton({ runner }) {
  const { t } = useTranslation();
  return (
    <StoreButton
      runner={runner}
      name="restore"
      isCompact
      variant="outlined"
      icon="restore"
      label={t('store.restore')}
      onPress={() => runner.runThunk('restore', restorePurchases())}
    />
  );
}
