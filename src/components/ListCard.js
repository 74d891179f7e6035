import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText, Card } from './shared';
import TitleRow from './TitleRow';

/** A card of rows with dividers between them, under an optional `title` and its `note`. */
export default function ListCard({ title, note, children }) {
  return (
    <Card style={styles.card}>
      {title && (
        <View style={styles.title}>
          <TitleRow note={note}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </TitleRow>
        </View>
      )}
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={(title || index > 0) && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  title: { paddingVertical: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
});
