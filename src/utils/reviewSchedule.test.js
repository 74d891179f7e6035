import fc from 'fast-check';
import { getLocalDate } from './calendar';
import { isReviewDue, updateReviewSchedule } from './reviewSchedule';

const HOUR_MS = 3_600_000;
const getJanuaryTime = (day, hour = 12, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();

const timeArbitrary = fc.integer({
  min: Date.UTC(2027, 0, 1),
  max: Date.UTC(2029, 0, 1),
});
// A flight changes the local time by the same amount as shifting the clock would.
const zoneShiftArbitrary = fc
  .integer({ min: -26, max: 26 })
  .map(hours => hours * HOUR_MS);

describe('updateReviewSchedule', () => {
  it('schedules a missed question for the next day', () => {
    expect(updateReviewSchedule(null, false, getJanuaryTime(4))).toEqual({
      stage: 0,
      dueDate: '2027-01-05',
    });
  });

  it('does not schedule a question that was never missed', () => {
    expect(updateReviewSchedule(null, true, getJanuaryTime(4))).toBeNull();
  });

  it.each([
    [0, { stage: 1, dueDate: '2027-01-08' }],
    [1, { stage: 2, dueDate: '2027-01-12' }],
    [2, null],
  ])('advances stage %i to %j on the due date', (stage, expected) => {
    const schedule = { stage, dueDate: '2027-01-05' };

    expect(updateReviewSchedule(schedule, true, getJanuaryTime(5))).toEqual(
      expected,
    );
  });

  it('counts the next interval from a late answer', () => {
    const schedule = { stage: 0, dueDate: '2027-01-05' };

    expect(
      updateReviewSchedule(schedule, true, getJanuaryTime(30)).dueDate,
    ).toBe('2027-02-02');
  });

  it('ignores a correct answer before the due date', () => {
    const schedule = { stage: 0, dueDate: '2027-01-05' };

    expect(
      updateReviewSchedule(schedule, true, getJanuaryTime(4, 23, 59)),
    ).toBe(schedule);
  });

  it('restarts after a miss at any stage', () => {
    const schedule = { stage: 2, dueDate: '2027-01-12' };

    expect(updateReviewSchedule(schedule, false, getJanuaryTime(12))).toEqual({
      stage: 0,
      dueDate: '2027-01-13',
    });
  });

  it('needs correct answers on three different dates, whatever the time zone changes', () => {
    const stepsArbitrary = fc.array(
      fc.tuple(fc.integer({ min: 0, max: 200 * HOUR_MS }), zoneShiftArbitrary),
      { maxLength: 12 },
    );
    fc.assert(
      fc.property(timeArbitrary, stepsArbitrary, (missedAt, steps) => {
        let time = missedAt;
        let schedule = updateReviewSchedule(null, false, time);
        const answerDates = new Set();
        for (const [elapsedMs, zoneShiftMs] of steps) {
          time += elapsedMs;
          answerDates.add(getLocalDate(time + zoneShiftMs));
          schedule = updateReviewSchedule(schedule, true, time + zoneShiftMs);
        }
        expect(schedule !== null || answerDates.size >= 3).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('isReviewDue', () => {
  it('is true just after the midnight that follows a miss', () => {
    const schedule = updateReviewSchedule(
      null,
      false,
      getJanuaryTime(4, 23, 59),
    );

    expect(isReviewDue(schedule, getLocalDate(getJanuaryTime(5, 0, 1)))).toBe(
      true,
    );
  });

  it('is false on the date of the miss', () => {
    fc.assert(
      fc.property(timeArbitrary, missedAt => {
        const schedule = updateReviewSchedule(null, false, missedAt);
        expect(isReviewDue(schedule, getLocalDate(missedAt))).toBe(false);
      }),
      { seed: 1 },
    );
  });

  it('is true three days after a miss in every time zone', () => {
    fc.assert(
      fc.property(
        timeArbitrary,
        zoneShiftArbitrary,
        (missedAt, zoneShiftMs) => {
          const schedule = updateReviewSchedule(null, false, missedAt);
          expect(
            isReviewDue(schedule, getLocalDate(missedAt + zoneShiftMs, 3)),
          ).toBe(true);
        },
      ),
      { seed: 1 },
    );
  });
});
