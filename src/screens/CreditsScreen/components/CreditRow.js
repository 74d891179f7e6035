import { useState } from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../../assets/licenses.json';
import ListRow from '../../../components/ListRow';
import { AppText, Icon } from '../../../components/shared';
import { colors, spacing } from '../../../config/theme';

/** Expands to the `copyright` notice and the full text of `license`, a key of licenses.json. */
export default function CreditRow({ name, copyright, license }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        label={name}
        value={license}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        [copyright, ...licenses[license]].map((paragraph, index) => (
          <AppText
            key={index}
            variant="caption"
            color={colors.textSecondary}
            style={styles.paragraph}
          >
            {paragraph}
          </AppText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingBottom: spacing.md },
});
