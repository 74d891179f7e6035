import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import LegalRows from '../../components/LegalRows';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ParentInsights from '../../components/ParentInsights';
import { Screen, ScreenHeader } from '../../components/shared';
import StorageWarning from '../../components/StorageWarning';
import { TENSES } from '../../config/tenses';
import ResetProgress from './components/ResetProgress';
import SettingsRows from './components/SettingsRows';
import TenseProgressRow from './components/TenseProgressRow';

export default function ParentCornerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('home.parentCorner')} />}>
      <StorageWarning />
      <ParentInsights />
      <SettingsRows />
      <ListCard title={t('parentCorner.tenses')}>
        {TENSES.map(tense => (
          <TenseProgressRow key={tense.id} tense={tense} />
        ))}
      </ListCard>
      <LegalRows>
        <ListRow
          icon="heart"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </LegalRows>
      <ResetProgress />
    </Screen>
  );
}
