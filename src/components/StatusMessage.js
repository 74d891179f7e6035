import { StyleSheet, View } from 'react-native';
import { colors, palettes, radii, spacing } from '../config/theme';
import Mascot from './Mascot';
import { AppText } from './shared';

const HALO_SIZE = 152;

export function StatusText({ title, message }) {
  return (
    <>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
    </>
  );
}

/** An empty, offline, failed or locked state: the mascot, a short text and `children` as action. */
export default function StatusMessage({
  pose,
  title,
  message,
  haloColor = palettes.blue.tint,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.portrait}>
        <View style={[styles.halo, { backgroundColor: haloColor }]} />
        <Mascot pose={pose} width={132} />
      </View>
      <StatusText title={title} message={message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  portrait: { alignSelf: 'center', alignItems: 'center', width: HALO_SIZE },
  halo: {
    position: 'absolute',
    top: spacing.sm,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
  },
  text: { textAlign: 'center' },
});
