import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { answerQuestion, renderLesson } from '../../../dev/jest/learner';
import { pressButton } from '../../../dev/jest/renderApp';
import { buildSamplePack } from '../../../dev/samplePack';

const BE_PART = { textEn: 'be (am/is/are)', textZh: 'be', role: 'verb' };

async function openHelp(usesBePatterns) {
  const pack = buildSamplePack('presentSimple');
  const services = createFakeServices();
  services.fakes.server.publishPack({
    ...pack,
    bePatterns: [{ form: 'statement', parts: [BE_PART], example: [] }],
    questions: pack.questions.map(item => ({ ...item, usesBePatterns })),
  });
  await renderLesson(services);
  await pressButton('Practise');
  await pressButton(/^Easy/);
  await answerQuestion(false);
  await pressButton('Why?');
}

beforeEach(() => jest.useFakeTimers());

describe('TenseHelpSheet', () => {
  it('shows the patterns of be when it is the main verb', async () => {
    await openHelp(true);

    expect(screen.getByText(BE_PART.textEn)).toBeOnTheScreen();
    expect(screen.queryByText('does')).toBeNull();
  });

  it('shows the patterns with do for any other verb', async () => {
    await openHelp(false);

    expect(screen.getAllByText('does')).not.toHaveLength(0);
    expect(screen.queryByText(BE_PART.textEn)).toBeNull();
  });
});
