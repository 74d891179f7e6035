import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from './ListCard';
import ListRow from './ListRow';

const DOCUMENT_ICONS = {
  privacy: 'shield-lock',
  terms: 'file-document',
};

/** Opens the privacy policy and the terms. `children` are further rows. */
export default function LegalRows({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {Object.entries(DOCUMENT_ICONS).map(([documentId, icon]) => (
        <ListRow
          key={documentId}
          icon={icon}
          label={t(`legal.${documentId}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
        />
      ))}
      {children}
    </ListCard>
  );
}
