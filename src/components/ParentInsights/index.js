import { useSelector } from 'react-redux';
import useToday from '../../hooks/useToday';
import {
  selectHasActivity,
  selectWeakTenses,
  selectWeekSummary,
} from '../../state/selectors/activity';
import ActivityCard from './ActivityCard';
import EmptyInsights from './EmptyInsights';
import MistakesCard from './MistakesCard';
import WeakTensesCard from './WeakTensesCard';

export default function ParentInsights() {
  const today = useToday();
  const hasActivity = useSelector(selectHasActivity);
  const week = useSelector(state => selectWeekSummary(state, today));
  const weakTenses = useSelector(selectWeakTenses);

  if (!hasActivity) {
    return <EmptyInsights />;
  }
  return (
    <>
      <ActivityCard week={week} today={today} />
      {weakTenses.length > 0 && <WeakTensesCard tenses={weakTenses} />}
      {week.commonMistakes.length > 0 && (
        <MistakesCard mistakes={week.commonMistakes} />
      )}
    </>
  );
}
