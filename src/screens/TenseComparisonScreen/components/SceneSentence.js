import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import DownloadControl from '../../../components/DownloadControl';
import { AppText, Button, Skeleton } from '../../../components/shared';
import SpeechRow from '../../../components/SpeechRow';
import SpokenSentence from '../../../components/SpokenSentence';
import { getTense } from '../../../config/tenses';
import { palettes, spacing } from '../../../config/theme';
import usePack from '../../../hooks/usePack';
import useSpeech from '../../../hooks/useSpeech';
import { selectAccess } from '../../../state/selectors/access';

const MIN_HEIGHT = 112;

function SceneRow({ tenseId, scene, isAutoPlayed }) {
  const speech = useSpeech({ tenseId, ...scene });
  const { play } = speech;

  useEffect(() => {
    if (isAutoPlayed) {
      play();
    }
  }, [isAutoPlayed, play]);

  return (
    <SpeechRow
      speech={speech}
      label={scene.text}
      palette={getTense(tenseId).palette}
    >
      <SpokenSentence sentence={scene} speech={speech} />
    </SpeechRow>
  );
}

function SceneContent({ tenseId, sceneId, form, isAutoPlayed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useSelector(state => selectAccess(state, { tenseId }));
  const { pack, isInstalled } = usePack(tenseId);

  if (access !== 'open') {
    return (
      <Button
        variant="outlined"
        icon="lock"
        label={t(`locks.${access}`)}
        palette={palettes.gold}
        onPress={() => navigation.navigate('Lesson', { tenseId })}
      />
    );
  }
  if (!isInstalled) {
    return (
      <>
        <AppText variant="detail" style={styles.hint}>
          {t('comparison.downloadHint')}
        </AppText>
        <DownloadControl tenseId={tenseId} />
      </>
    );
  }
  if (!pack) {
    return <Skeleton heights={[MIN_HEIGHT - spacing.sm]} />;
  }
  const scene = pack.scenes.find(
    item => item.sceneId === sceneId && item.form === form,
  );
  return (
    <SceneRow
      key={scene.audioUrl}
      tenseId={tenseId}
      scene={scene}
      isAutoPlayed={isAutoPlayed}
    />
  );
}

/** The selected sentence, or its lock or download, in a slot of steady height. */
export default function SceneSentence(props) {
  return (
    <View style={styles.slot}>
      <SceneContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  slot: { minHeight: MIN_HEIGHT, justifyContent: 'center', gap: spacing.sm },
});
