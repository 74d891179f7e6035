import { getLocalDate } from './calendar';

const INTERVALS_IN_DAYS = [1, 3, 7];

function createSchedule(stage, time) {
  return { stage, dueDate: getLocalDate(time, INTERVALS_IN_DAYS[stage]) };
}

export function isReviewDue(schedule, date) {
  return schedule.dueDate <= date;
}

/**
 * Returns a question's schedule after an answer at `time`, or null if it needs no review.
 * A miss restarts the schedule. A correct answer advances it only on or after the due date.
 */
export function updateReviewSchedule(schedule, isCorrect, time) {
  if (!isCorrect) {
    return createSchedule(0, time);
  }
  if (schedule === null || !isReviewDue(schedule, getLocalDate(time))) {
    return schedule;
  }
  const nextStage = schedule.stage + 1;
  return nextStage < INTERVALS_IN_DAYS.length
    ? createSchedule(nextStage, time)
    : null;
}
