import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderLesson } from '../../../dev/jest/learner';
import { buildSamplePack } from '../../../dev/samplePack';

const TITLE = 'The verb “be” is special';

beforeEach(() => jest.useFakeTimers());

it('shows the section on be for a pack with bePatterns', async () => {
  const pack = buildSamplePack('presentSimple');
  const services = createFakeServices();
  services.fakes.server.publishPack({ ...pack, bePatterns: pack.patterns });

  await renderLesson(services);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('omits the section on be for a pack without bePatterns', async () => {
  await renderLesson();

  expect(screen.queryByText(TITLE)).toBeNull();
});
