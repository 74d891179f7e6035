import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORM_ICONS } from '../../components/PatternList';
import {
  Button,
  Card,
  Columns,
  GradientFill,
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
import { colors, spacing } from '../../config/theme';
import useIsWideLayout from '../../hooks/useIsWideLayout';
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
  const isWide = useIsWideLayout();
  const gap = isWide ? spacing.lg : spacing.sm;
  const createSetter = key => value =>
    setSelection({ ...selection, [key]: value });

  const header = (
    <ScreenHeader title={t('comparison.title')}>
      <Button
        isCompact
        variant="outlined"
        textVariant="screenSubtitle"
        icon="ear-hearing"
        label={t('listening.shortTitle')}
        aria-label={t('listening.title')}
        onPress={() => navigation.navigate('ListeningRound')}
      />
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      hasColumns
      contentStyle={isWide && styles.wideContent}
    >
      <Columns gap={gap} alignItems="center">
        <Card style={[styles.stage, isWide && styles.wideStage]}>
          <GradientFill colors={[palette.tint, colors.card]} />
          <View>
            <TenseName
              style={styles.tenseName}
              tenseId={tense.id}
              variant={isWide ? 'title' : 'label'}
            />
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
        <>
          <TimePicker
            hasHint={selection === INITIAL_SELECTION}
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
        </>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideContent: { justifyContent: 'center' },
  stage: { gap: 2, padding: spacing.sm + 2, overflow: 'hidden' },
  wideStage: { gap: spacing.xl, padding: spacing.xxl },
  tenseName: { textAlign: 'center' },
});
