import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import LegalRows from '../../components/LegalRows';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ParentInsights from '../../components/ParentInsights';
import {
  Columns,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/shared';
import StorageWarning from '../../components/StorageWarning';
import { TENSES } from '../../config/tenses';
import { selectMasteredTenseIds } from '../../state/selectors/progress';
import ResetProgress from './components/ResetProgress';
import SettingsRows from './components/SettingsRows';
import TenseProgressRow from './components/TenseProgressRow';

const SECTION_ICONS = { progress: 'chart-bar', settings: 'cog' };

function ProgressSection() {
  const { t } = useTranslation();
  const masteredCount = useSelector(selectMasteredTenseIds).length;
  return (
    <Columns>
      <ParentInsights />
      <>
        <ListCard
          title={t('parentCorner.tenses')}
          note={t('parentCorner.masteredCount', { masteredCount })}
        >
          {TENSES.map(tense => (
            <TenseProgressRow key={tense.id} tense={tense} />
          ))}
        </ListCard>
        <ResetProgress />
      </>
    </Columns>
  );
}

function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Columns>
      <SettingsRows />
      <LegalRows>
        <ListRow
          icon="heart"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </LegalRows>
    </Columns>
  );
}

export default function ParentCornerScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('progress');
  const options = Object.entries(SECTION_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`parentCorner.sections.${value}`),
  }));

  return (
    <Screen hasColumns header={<ScreenHeader title={t('home.parentCorner')} />}>
      <SegmentedControl
        label={t('home.parentCorner')}
        options={options}
        value={section}
        onChange={setSection}
      />
      <StorageWarning />
      {section === 'progress' ? <ProgressSection /> : <SettingsSection />}
    </Screen>
  );
}
