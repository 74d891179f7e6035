import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon, TextField } from '../../../components/shared';
import StatusMessage from '../../../components/StatusMessage';
import { colors, contentColumn, spacing } from '../../../config/theme';
import { searchVerbs } from '../../../utils/irregularVerbs';
import VerbLegend from './VerbLegend';
import VerbRow from './VerbRow';

const renderVerb = ({ item }) => <VerbRow verb={item} />;

const SearchResults = memo(function SearchResults({ verbs, query }) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={searchVerbs(verbs, query)}
      keyExtractor={verb => verb.base}
      renderItem={renderVerb}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={query === '' && <VerbLegend />}
      ListEmptyComponent={
        <StatusMessage
          pose="think"
          title={t('verbs.noMatchTitle')}
          message={t('verbs.noMatchMessage')}
        />
      }
    />
  );
});

/** The results render at a lower priority than the field, so they never delay a keystroke. */
export default function VerbSearch({ verbs }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      {/* Uncontrolled, because setting `value` interrupts Chinese composition. */}
      <View style={styles.search}>
        <TextField
          label={t('verbs.search')}
          leading={<Icon name="magnify" color={colors.textSecondary} />}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={setQuery}
        />
      </View>
      <SearchResults verbs={verbs} query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingBottom: spacing.sm },
  list: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
