import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../config/theme';
import AppText from './AppText';

const WORD_JOINER = '\u2060';

/** Renders `text` with **bold** spans, and keeps a suffix such as -ed on one line. */
export default function RichText({ text, ...textProps }) {
  const spans = text.replace(/-(?=[a-z])/g, `-${WORD_JOINER}`).split('**');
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
