import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PackLoader from '../../components/PackLoader';
import { Button, Screen, ScreenHeader } from '../../components/shared';
import { IRREGULAR_VERBS_TENSE_ID } from '../../config/constants';
import { selectStarredVerbs } from '../../state/selectors/verbs';
import VerbSearch from './components/VerbSearch';

function VerbList({ verbs, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const starredCount = useSelector(selectStarredVerbs).length;

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          icon="pencil"
          label={t(starredCount > 0 ? 'verbs.testStarred' : 'verbs.test', {
            starredCount,
          })}
          onPress={() => navigation.navigate('VerbTest')}
        />
      }
    >
      <VerbSearch verbs={verbs} />
    </Screen>
  );
}

export default function IrregularVerbsScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('verbs.title')} />;
  return (
    <PackLoader
      tenseId={IRREGULAR_VERBS_TENSE_ID}
      header={header}
      downloadMessage={t('verbs.downloadMessage')}
    >
      {pack => <VerbList verbs={pack.irregularVerbs} header={header} />}
    </PackLoader>
  );
}
