import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, radii, spacing } from '../../config/theme';
import SlideUpView from './SlideUpView';

/** A modal sheet, shown while mounted. `footer` stays visible when `children` scroll. */
export default function BottomSheet({ label, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <SlideUpView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </SlideUpView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  content: { gap: spacing.md, paddingTop: spacing.xl },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
