import { StyleSheet } from 'react-native';
import { colors } from '../config/theme';
import useContentLanguage from '../hooks/useContentLanguage';
import SentenceWords from './SentenceWords';
import { AppText } from './shared';

/** A pack sentence with its spoken word highlighted, and its translation in Chinese. */
export default function SpokenSentence({ sentence, speech }) {
  const { isChinese } = useContentLanguage();
  return (
    <>
      <SentenceWords
        words={sentence.words}
        spokenWordIndex={speech.spokenWordIndex}
      />
      {isChinese && (
        <AppText
          variant="detail"
          color={colors.textSecondary}
          style={styles.translation}
        >
          {sentence.translationZh}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  translation: { paddingHorizontal: 3 },
});
