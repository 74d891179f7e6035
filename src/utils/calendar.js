import dayjs from 'dayjs';

/** Returns the device's calendar date at `time`, plus `dayOffset` days, as YYYY-MM-DD. */
export function getLocalDate(time, dayOffset = 0) {
  return dayjs(time).add(dayOffset, 'day').format('YYYY-MM-DD');
}
