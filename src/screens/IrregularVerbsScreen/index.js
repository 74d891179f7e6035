import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import PackLoader from '../../components/PackLoader';
import {
  AppText,
  Button,
  Icon,
  Screen,
  ScreenHeader,
  TextField,
} from '../../components/shared';
import StatusMessage from '../../components/StatusMessage';
import { IRREGULAR_VERBS_TENSE_ID } from '../../config/constants';
import { colors, contentColumn, spacing } from '../../config/theme';
import { selectStarredVerbs } from '../../state/selectors/verbs';
import { searchVerbs } from '../../utils/irregularVerbs';
import VerbRow from './components/VerbRow';

const renderVerb = ({ item }) => <VerbRow verb={item} />;

function VerbList({ verbs, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const starredCount = useSelector(selectStarredVerbs).length;

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          icon="pencil"
          label={t(starredCount > 0 ? 'verbs.testStarred' : 'verbs.test', {
            starredCount,
          })}
          onPress={() => navigation.navigate('VerbTest')}
        />
      }
    >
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
      <FlatList
        data={searchVerbs(verbs, query)}
        keyExtractor={verb => verb.base}
        renderItem={renderVerb}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query === '' && (
            <AppText variant="detail" color={colors.textSecondary}>
              {t('verbs.introduction')}
            </AppText>
          )
        }
        ListEmptyComponent={
          <StatusMessage
            pose="think"
            title={t('verbs.noMatchTitle')}
            message={t('verbs.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}

export default function IrregularVerbsScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('verbs.title')} />;
  return (
    <PackLoader
      tenseId={IRREGULAR_VERBS_TENSE_ID}
      header={header}
      downloadMessage={t('verbs.downloadMessage')}
    >
      {pack => <VerbList verbs={pack.irregularVerbs} header={header} />}
    </PackLoader>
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
