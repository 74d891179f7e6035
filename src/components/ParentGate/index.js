import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colors, palettes, spacing } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import { submitGateAnswer } from '../../state/gateThunks';
import { selectLockoutSeconds } from '../../state/selectors/gate';
import { drawGateQuestion, MAX_ANSWER_LENGTH } from '../../utils/gateQuestion';
import { GradientFill, Screen, ScreenHeader } from '../shared';
import Equation from './Equation';
import GateGreeting from './GateGreeting';
import Keypad from './Keypad';
import Lockout from './Lockout';

function GateChallenge({ purpose, onPass }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [question, setQuestion] = useState(drawGateQuestion);
  const [digits, setDigits] = useState('');
  const [hasMissed, setHasMissed] = useState(false);

  useAnnouncement(
    hasMissed && `${t('gate.missed')} ${t('gate.question', question)}`,
  );

  function submitAnswer() {
    if (dispatch(submitGateAnswer(question, Number(digits)))) {
      onPass?.();
    } else {
      setQuestion(drawGateQuestion(question));
      setDigits('');
      setHasMissed(true);
    }
  }

  return (
    <>
      <GateGreeting
        message={t(hasMissed ? 'gate.missed' : `gate.${purpose}.message`)}
        pose={purpose === 'lockedContent' ? 'locked' : 'think'}
      />
      <Equation
        question={question}
        digits={digits}
        isAfterMiss={hasMissed && digits === ''}
      />
      <Keypad
        canSubmit={digits !== ''}
        onDigit={digit =>
          setDigits(current => (current + digit).slice(0, MAX_ANSWER_LENGTH))
        }
        onDelete={() => setDigits(current => current.slice(0, -1))}
        onSubmit={submitAnswer}
      />
    </>
  );
}

/** `purpose` is parentScreens or lockedContent. A correct answer grants the pass. */
export default function ParentGate({ purpose, onPass }) {
  const { t } = useTranslation();
  const isLockedOut = useSelector(state => selectLockoutSeconds(state) > 0);
  const palette = purpose === 'lockedContent' ? palettes.gold : palettes.blue;
  return (
    <Screen
      header={<ScreenHeader title={t(`gate.${purpose}.title`)} />}
      background={<GradientFill colors={[palette.tint, colors.background]} />}
      contentStyle={styles.content}
    >
      {isLockedOut ? (
        <Lockout />
      ) : (
        <GateChallenge purpose={purpose} onPass={onPass} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, gap: spacing.sm + 2 },
});
