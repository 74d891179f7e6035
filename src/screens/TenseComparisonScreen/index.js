import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORM_ICONS } from '../../components/PatternList';
import {
  Button,
  Card,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/shared';
import TenseName from '../../components/TenseName';
import Timeline from '../../components/Timeline';
import {
  getFamilyTenses,
  SCENE_ILLUSTRATIONS,
  SENTENCE_FORMS,
} from '../../config/tenses';
import { spacing } from '../../config/theme';
import FamilyPicker from './components/FamilyPicker';
import ScenePicker from './components/ScenePicker';
import SceneSentence from './components/SceneSentence';
import TimePicker from './components/TimePicker';

const INITIAL_SELECTION = {
  sceneId: 'football',
  familyId: 'simple',
  time: 'present',
  form: 'statement',
};

export default function TenseComparisonScreen({ navigation }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { sceneId, familyId, time, form } = selection;
  const tense = getFamilyTenses(familyId).find(item => item.time === time);
  const { palette } = tense;
  const createSetter = key => value =>
    setSelection({ ...selection, [key]: value });

  return (
    <Screen
      header={<ScreenHeader title={t('comparison.title')} />}
      contentStyle={styles.content}
    >
      <Card style={styles.stage}>
        <View style={styles.tenseName}>
          <TenseName tenseId={tense.id} variant="label" />
        </View>
        <Timeline
          tenseId={tense.id}
          illustration={SCENE_ILLUSTRATIONS[sceneId]}
          hasMascot={false}
        />
        <SceneSentence
          tenseId={tense.id}
          sceneId={sceneId}
          form={form}
          isAutoPlayed={selection !== INITIAL_SELECTION}
        />
      </Card>
      <TimePicker
        value={time}
        palette={palette}
        onChange={createSetter('time')}
      />
      <FamilyPicker value={familyId} onChange={createSetter('familyId')} />
      <SegmentedControl
        label={t('comparison.form')}
        options={SENTENCE_FORMS.map(value => ({
          value,
          label: t(`forms.${value}`),
          icon: FORM_ICONS[value],
        }))}
        value={form}
        palette={palette}
        onChange={createSetter('form')}
      />
      <ScenePicker
        value={sceneId}
        palette={palette}
        onChange={createSetter('sceneId')}
      />
      <Button
        isCompact
        variant="outlined"
        icon="ear-hearing"
        label={t('listening.title')}
        onPress={() => navigation.navigate('ListeningRound')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  stage: { gap: spacing.xs, padding: spacing.sm + 2 },
  tenseName: { alignItems: 'center' },
});
