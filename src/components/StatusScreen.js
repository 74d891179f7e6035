import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../config/theme';
import HeroScreen from './HeroScreen';
import Illustration from './Illustration';
import Mascot from './Mascot';
import { Row } from './shared';
import { StatusText } from './StatusMessage';

/** A child's whole-screen state: the mascot in the landscape, beside an optional `illustration`. */
export default function StatusScreen({
  header,
  footer,
  pose,
  illustration,
  title,
  message,
  children,
}) {
  const { width, height } = useSafeAreaFrame();
  const mascotWidth = Math.min(width * 0.48, height * 0.23);

  const hero = (
    <Row gap={0} style={styles.hero}>
      <Mascot pose={pose} width={mascotWidth} />
      {illustration && (
        <Illustration name={illustration} size={mascotWidth * 0.45} />
      )}
    </Row>
  );
  return (
    <HeroScreen hasInnerTrees header={header} hero={hero} footer={footer}>
      <View style={styles.content}>
        <StatusText title={title} message={message} />
        {children}
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingVertical: spacing.md },
});
