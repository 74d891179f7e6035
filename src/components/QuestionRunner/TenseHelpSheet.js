import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTense } from '../../config/tenses';
import useContentLanguage from '../../hooks/useContentLanguage';
import usePack from '../../hooks/usePack';
import PatternList from '../PatternList';
import { BottomSheet, Button, RichText } from '../shared';
import TenseName from '../TenseName';
import Timeline from '../Timeline';

/** "Why?": the reason, timeline and patterns of the tense that answers `question`. */
export default function TenseHelpSheet({ question, onClose }) {
  const { t } = useTranslation();
  const { selectText } = useContentLanguage();
  const { pack } = usePack(question.tenseId);
  const tenseId = question.answerTenseId;
  const lesson =
    pack?.contrastTenses.find(item => item.tenseId === tenseId) ?? pack;
  const patterns = question.usesBePatterns
    ? lesson?.bePatterns
    : lesson?.patterns;

  return (
    <BottomSheet
      label={t('exercise.why')}
      onClose={onClose}
      footer={
        <Button
          icon="arrow-left-bold"
          label={t('exercise.backToQuestion')}
          palette={getTense(tenseId).palette}
          onPress={onClose}
        />
      }
    >
      <View>
        <TenseName tenseId={tenseId} variant="title" />
      </View>
      <RichText
        text={selectText(question.explanation, question.explanationZh)}
      />
      <Timeline tenseId={tenseId} />
      {patterns && <PatternList patterns={patterns} />}
    </BottomSheet>
  );
}
