import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import Mascot from './Mascot';
import { AppText } from './shared';

/** An empty, offline, failed or locked state: the mascot, a short text and `children` as action. */
export default function StatusMessage({ pose, title, message, children }) {
  return (
    <View style={styles.container}>
      <Mascot pose={pose} width={132} style={styles.mascot} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  mascot: { alignSelf: 'center' },
  text: { textAlign: 'center' },
});
