import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Screen, ScreenHeader, Skeleton } from '../../components/shared';
import { loadPack } from '../../state/packThunks';
import { selectInstalledVersion } from '../../state/selectors/packs';
import {
  canCreateListeningRound,
  createListeningRound,
  LISTENING_TENSE_IDS,
} from '../../utils/listeningRound';
import ListeningRound from './components/ListeningRound';
import RequiredPacks from './components/RequiredPacks';

const selectInstalledTenseIds = state =>
  LISTENING_TENSE_IDS.filter(
    tenseId => selectInstalledVersion(state, tenseId) !== undefined,
  );

export default function ListeningRoundScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const tenseIds = useSelector(selectInstalledTenseIds, shallowEqual);
  const [sentences, setSentences] = useState(null);
  const hasEnoughPacks = canCreateListeningRound(tenseIds);

  useEffect(() => {
    async function loadRound() {
      const packs = await Promise.all(
        tenseIds.map(id => dispatch(loadPack(id))),
      );
      // A pack that fails to load is uninstalled, which changes tenseIds and repeats this effect.
      if (packs.every(Boolean)) {
        setSentences(current => current ?? createListeningRound(packs));
      }
    }
    if (hasEnoughPacks) {
      loadRound();
    }
  }, [dispatch, tenseIds, hasEnoughPacks]);

  if (sentences) {
    return <ListeningRound sentences={sentences} />;
  }
  const header = <ScreenHeader title={t('listening.title')} />;
  return hasEnoughPacks ? (
    <Screen header={header}>
      <Skeleton heights={[160, 60, 60, 60]} />
    </Screen>
  ) : (
    <RequiredPacks header={header} installedTenseIds={tenseIds} />
  );
}
