import { useTranslation } from 'react-i18next';
import credits from '../../assets/credits.json';
import ListCard from '../../components/ListCard';
import { Notice, Screen, ScreenHeader } from '../../components/shared';
import { palettes } from '../../config/theme';
import CreditRow from './components/CreditRow';

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('credits.title')} />}>
      <Notice
        icon="heart"
        message={t('credits.summary')}
        palette={palettes.blue}
      />
      {Object.entries(credits).map(([groupId, entries]) => (
        <ListCard key={groupId} title={t(`credits.groups.${groupId}`)}>
          {entries.map(entry => (
            <CreditRow key={entry.name} {...entry} />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
