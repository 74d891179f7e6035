import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../config/theme';
import { BOLD_MARKER } from '../../utils/markup';
import AppText from './AppText';

const WORD_JOINER = '\u2060';
// Matches the hyphen of "-ed" and "verb-ing", but not that of "grown-up".
const SUFFIX_HYPHEN = /(^|[^a-z]|verb)-(?=[a-z])/gi;

/** Renders `text` with **bold** spans, and keeps a suffix such as -ed on one line. */
export default function RichText({ text, ...textProps }) {
  const spans = text
    .replace(SUFFIX_HYPHEN, `$&${WORD_JOINER}`)
    .split(BOLD_MARKER);
  return (
    <AppText {...textProps}>
      {spans.map((span, index) => (
        <Text key={index} style={index % 2 === 1 && styles.bold}>
          {span}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.extraBold },
});
