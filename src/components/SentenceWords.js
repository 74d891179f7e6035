import { StyleSheet } from 'react-native';
import { colors, fonts, radii, rolePalettes } from '../config/theme';
import { AppText, Row } from './shared';

/** A sentence whose subject, auxiliary and verb keep their colours. */
export default function SentenceWords({ words, spokenWordIndex }) {
  return (
    <Row canWrap gap={0}>
      {words.map(({ text, role }, index) => (
        <AppText
          key={index}
          variant="sentence"
          color={rolePalettes[role]?.edge}
          testID={index === spokenWordIndex ? 'spoken-word' : undefined}
          style={[
            styles.word,
            role && styles.markedWord,
            index === spokenWordIndex && styles.spokenWord,
          ]}
        >
          {text}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  word: {
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  markedWord: { fontFamily: fonts.extraBold },
  spokenWord: { backgroundColor: colors.spokenWord },
});
