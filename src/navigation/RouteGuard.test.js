import { act, screen } from '@testing-library/react-native';
import { emitAppState } from '../../dev/jest/appState';
import {
  endTrial,
  findText,
  GATE_QUESTION_PATTERN,
  openLockedTense,
  openParentSettings,
  shiftClock,
} from '../../dev/jest/parent';
import { pressButton, renderHome } from '../../dev/jest/renderApp';
import { DAY_MS } from '../config/constants';

const queryGate = () => screen.queryByText(GATE_QUESTION_PATTERN);

async function renderLesson(tenseName) {
  const services = await renderHome();
  await pressButton(/^Simple/);
  await pressButton(`Download: ${tenseName}`);
  await pressButton(new RegExp(`^${tenseName}`));
  await findText('Practise');
  return services;
}

async function renderSubscriber() {
  const services = await renderHome();
  await services.billing.purchase('monthly');
  await shiftClock(services, 0);
  await openParentSettings();
  await findText('Active');
  await pressButton('Back');
  return services;
}

describe('after the trial', () => {
  it.each([/^Ask Hop/, /^Verbs/])('the gate stands in for %s', async name => {
    await endTrial(await renderHome());
    await pressButton(name);
    expect(queryGate()).toBeOnTheScreen();
  });

  it('the gate shows the child no offer', async () => {
    await endTrial(await renderHome());
    await openLockedTense();
    expect(
      screen.getByRole('heading', { name: 'Ask a grown-up' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/HK\$|subscri|trial/i)).toBeNull();
  });

  it('an open lesson is locked on return to the foreground', async () => {
    await endTrial(await renderLesson('Past Simple'));
    expect(queryGate()).toBeOnTheScreen();
  });

  it('a free lesson stays open', async () => {
    await endTrial(await renderLesson('Present Simple'));
    expect(screen.getByText('Practise')).toBeOnTheScreen();
  });

  it('an attempt under way continues', async () => {
    const services = await renderLesson('Past Simple');
    await pressButton('Practise');
    await pressButton(/^Easy/);
    await endTrial(services);
    expect(screen.getByTestId('prompt')).toBeOnTheScreen();
  });

  it('Back skips the locked routes beneath the gate', async () => {
    const services = await renderLesson('Past Simple');
    await pressButton('Practise');
    await endTrial(services);
    await pressButton('Back');
    expect(await findText('Future Simple')).toBeOnTheScreen();
  });
});

it('returns to Home from the gate of a nested parent screen', async () => {
  await renderHome();
  await openParentSettings();
  await pressButton(/^Downloads/);
  await act(async () => emitAppState('background'));
  await pressButton('Back');
  expect(await findText('Tenses mastered')).toBeOnTheScreen();
});

describe('a subscriber 8 days after the last check', () => {
  it('is asked to connect while offline, until the connection returns', async () => {
    const services = await renderSubscriber();
    await act(async () => services.fakes.netInfo.setOnline(false));
    await shiftClock(services, 8 * DAY_MS);
    await openLockedTense();
    expect(screen.getByText('Hop needs the internet')).toBeOnTheScreen();

    await act(async () => services.fakes.netInfo.setOnline(true));
    expect(await findText('Let’s get this lesson!')).toBeOnTheScreen();
  });

  it('is not locked while the check is in flight', async () => {
    const services = await renderSubscriber();
    let sendResponse;
    services.fakes.server.addFault(
      '/entitlement',
      response =>
        new Promise(resolve => (sendResponse = () => resolve(response))),
    );
    await shiftClock(services, 8 * DAY_MS);
    await pressButton(/^Simple/);
    expect(screen.getByLabelText('Download: Past Simple')).toBeOnTheScreen();
    await act(async () => sendResponse());
  });
});
