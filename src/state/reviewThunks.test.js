import { launchAppWithPack, TENSE_ID } from '../../dev/jest/packTestApp';
import { buildSamplePack } from '../../dev/samplePack';
import { DAY_MS } from '../config/constants';
import { progressReset } from './actions';
import { downloadPack, loadPack, removePack } from './packThunks';
import { recordAnswer, viewLesson } from './progressThunks';
import { loadReviewRound } from './reviewThunks';

let app;
let questions;

const missQuestion = question =>
  app.dispatch(
    recordAnswer(question, { input: 'x', isCorrect: false, mistake: null }),
  );

async function loadRoundIds() {
  const round = await app.dispatch(loadReviewRound());
  return round.questions.map(question => question.id);
}

async function installPack(pack) {
  app.server.publishPack(pack);
  await app.dispatch(downloadPack(pack.tenseId));
  return app.dispatch(loadPack(pack.tenseId));
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  app = await launchAppWithPack();
  ({ questions } = await installPack(buildSamplePack(TENSE_ID, 2)));
});

describe('loadReviewRound', () => {
  it('is empty before anything is studied', async () => {
    expect(await loadRoundIds()).toEqual([]);
  });

  it('mixes the unlocked levels of studied tenses when nothing is due', async () => {
    app.dispatch(viewLesson(TENSE_ID));

    const round = await app.dispatch(loadReviewRound());

    expect(round.questions.map(({ level }) => level)).toEqual(
      Array(10).fill(1),
    );
  });

  it('mixes due questions across tenses', async () => {
    const pastPack = await installPack(buildSamplePack('pastSimple'));
    [questions[0], pastPack.questions[0]].forEach(missQuestion);
    app.services.clock.advance(DAY_MS);

    expect((await loadRoundIds()).sort()).toEqual([
      'pastSimple-1-1',
      'presentSimple-1-1',
    ]);
  });

  it('takes the ten longest-overdue questions', async () => {
    const olderQuestions = questions.slice(0, 10);
    olderQuestions.forEach(missQuestion);
    app.services.clock.advance(DAY_MS);
    questions.slice(10, 20).forEach(missQuestion);
    app.services.clock.advance(DAY_MS);

    expect(new Set(await loadRoundIds())).toEqual(
      new Set(olderQuestions.map(({ id }) => id)),
    );
  });

  describe('with one question due', () => {
    beforeEach(() => {
      missQuestion(questions[0]);
      app.services.clock.advance(DAY_MS);
    });

    it('keeps it through a pack update', async () => {
      await installPack(buildSamplePack(TENSE_ID, 3));

      expect(await loadRoundIds()).toEqual([questions[0].id]);
    });

    it('keeps it while its pack is removed', async () => {
      await app.dispatch(removePack(TENSE_ID));
      await loadRoundIds();
      await app.dispatch(downloadPack(TENSE_ID));

      expect(await loadRoundIds()).toEqual([questions[0].id]);
    });

    it('drops it when an update removes the question', async () => {
      await installPack({
        ...buildSamplePack(TENSE_ID, 3),
        questions: questions.slice(1),
      });

      await loadRoundIds();

      expect(app.getState().review.items).toEqual({});
    });

    it('drops it on a progress reset', async () => {
      app.dispatch(progressReset());

      expect(await loadRoundIds()).toEqual([]);
    });
  });
});
