import { colors } from '../../config/theme';
import { Screen } from '../shared';
import LeaveConfirmation from './LeaveConfirmation';
import RoundHeader from './RoundHeader';

/** The frame of a round: its progress, and a confirmation before leaving it unfinished. */
export default function RoundScreen({
  questionNumber,
  answeredCount,
  total,
  leaveMessage,
  children,
}) {
  return (
    <Screen
      isScrollable={false}
      backgroundColor={colors.card}
      header={
        <RoundHeader
          questionNumber={questionNumber}
          answeredCount={answeredCount}
          total={total}
        />
      }
    >
      {children}
      <LeaveConfirmation
        isRequired={answeredCount < total}
        message={leaveMessage}
      />
    </Screen>
  );
}
