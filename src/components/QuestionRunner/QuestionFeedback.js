import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { BLANK_MARKER } from '../../config/constants';
import { fonts } from '../../config/theme';
import useContentLanguage from '../../hooks/useContentLanguage';
import { removeBoldMarkers } from '../../utils/markup';
import { AppText, RichText } from '../shared';
import AnswerDifference from './AnswerDifference';
import FeedbackSheet from './FeedbackSheet';
import TenseHelpSheet from './TenseHelpSheet';

export default function QuestionFeedback({ question, result, onContinue }) {
  const { selectText } = useContentLanguage();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { isCorrect, mistake, input } = result;
  const [answer] = question.answers;
  const [textBefore, textAfter] = question.prompt.split(BLANK_MARKER);
  const reason = mistake
    ? selectText(mistake.messageEn, mistake.messageZh)
    : selectText(question.explanation, question.explanationZh);

  return (
    <FeedbackSheet
      isCorrect={isCorrect}
      tenseId={question.tenseId}
      audioUrl={question.audioUrl}
      announcement={`${textBefore}${answer}${textAfter} ${removeBoldMarkers(reason)}`}
      onWhy={question.answerTenseId && (() => setIsHelpOpen(true))}
      onContinue={onContinue}
    >
      <AppText variant="sentence" style={styles.sentence}>
        {textBefore}
        <Text style={styles.answer}>{answer}</Text>
        {textAfter}
      </AppText>
      {!isCorrect && question.type === 'blank' && (
        <AnswerDifference input={input} answers={question.answers} />
      )}
      {reason !== '' && <RichText text={reason} />}
      {isHelpOpen && (
        <TenseHelpSheet
          question={question}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </FeedbackSheet>
  );
}

const styles = StyleSheet.create({
  sentence: { fontFamily: fonts.bold },
  answer: { fontFamily: fonts.extraBold, textDecorationLine: 'underline' },
});
