import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ListCard from '../../components/ListCard';
import { Screen, ScreenHeader } from '../../components/shared';
import { FAMILY_IDS, getFamilyTenses } from '../../config/tenses';
import { refreshCatalog } from '../../state/packThunks';
import PackRow from './components/PackRow';
import StorageCard from './components/StorageCard';

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(refreshCatalog());
  }, [dispatch]);

  return (
    <Screen header={<ScreenHeader title={t('downloads.title')} />}>
      <StorageCard />
      {FAMILY_IDS.map(familyId => (
        <ListCard key={familyId}>
          {getFamilyTenses(familyId).map(tense => (
            <PackRow key={tense.id} tense={tense} />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
