import { useTranslation } from 'react-i18next';
import { manageSubscription } from '../state/purchaseThunks';
import StoreButton from './StoreButton';

/** `runner` is the screen's useThunkRunner. */
export default function ManageButton({ runner }) {
  const { t } = useTranslation();
  return (
    <StoreButton
      runner={runner}
      name="manage"
      isCompact
      variant="outlined"
      icon="cog"
      label={t('store.manage')}
      onPress={() => runner.runThunk('manage', manageSubscription())}
    />
  );
}
