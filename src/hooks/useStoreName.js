import { useTranslation } from 'react-i18next';
import useServices from './useServices';

export default function useStoreName() {
  const { t } = useTranslation();
  return t(`store.names.${useServices().billing.store}`);
}
