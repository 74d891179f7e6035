import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  renderHome,
  WAIT_OPTIONS,
} from '../../../dev/jest/renderApp';
import { DAY_MS } from '../../config/constants';

const getField = () => screen.getByLabelText('Your question for Hop');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);
const listPosts = server =>
  server.requests.filter(({ method }) => method === 'POST');

async function openChat() {
  const services = await renderHome();
  await pressButton('Ask Hop');
  await findText('20 questions left today');
  return { services, ...services.fakes };
}

async function sendQuestion(text) {
  fireEvent.changeText(getField(), text);
  await pressButton('Send');
}

beforeEach(() => jest.useFakeTimers());

describe('asking', () => {
  it('sends a starter in the selected language', async () => {
    const { server } = await openChat();
    fireEvent.press(screen.getByRole('radio', { name: '中文' }));
    await pressButton('甚麼時候用 has？');
    expect(listPosts(server)[0].body).toEqual({
      question: '甚麼時候用 has？',
      lang: 'zh-Hant',
    });
  });

  it('shows the thinking bubble until the reply arrives', async () => {
    const { server } = await openChat();
    server.setDelay(2000);
    await sendQuestion('Has?');
    expect(screen.getByLabelText('Hop is thinking')).toBeOnTheScreen();
    await findText('She has a cat.');
    expect(screen.queryByLabelText('Hop is thinking')).toBeNull();
  });

  it('announces the reply without markup', async () => {
    await openChat();
    await sendQuestion('Has?');
    await findText('19 questions left today');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use has with he, she and it.\nShe has a cat.',
    );
  });

  it('does not announce stored history', async () => {
    await openChat();
    await sendQuestion('Has?');
    await pressButton('Back');
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressButton('Ask Hop');
    await findText('She has a cat.');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('shows the question as plain text', async () => {
    await openChat();
    await sendQuestion('> **go** <b>');
    expect(screen.getByText('> **go** <b>')).toBeOnTheScreen();
  });

  it('disables a follow-up that appears during a double tap', async () => {
    await openChat();
    await pressButton('Since or for?');
    expect(
      screen.getByRole('button', { name: 'When do I use have?' }),
    ).toBeDisabled();
  });

  it('fails a question after 20 seconds without a response', async () => {
    const { server } = await openChat();
    server.addFault('/tutor', 'stall');
    await sendQuestion('Has?');
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(
      screen.getByRole('button', { name: 'Try again: Has?' }),
    ).toBeOnTheScreen();
  });

  it('offers no suggestions after a support reply', async () => {
    const { server } = await openChat();
    server.addFault('/tutor', ({ status, body }) => ({
      status,
      body: { ...body, kind: 'support', tenseId: null },
    }));
    await sendQuestion('I am scared');
    await findText('You are not alone');
    expect(screen.queryByLabelText('Questions to try')).toBeNull();
  });
});

describe('the field', () => {
  it('has no props that would interrupt composition', async () => {
    await openChat();
    const { style } = getField().props;
    fireEvent.changeText(getField(), `${'a'.repeat(298)}shi tai`);
    const { props } = getField();
    expect([props.value, props.maxLength]).toEqual([undefined, undefined]);
    expect(props.style).toEqual(style);
  });

  it('explains why 301 characters cannot be sent', async () => {
    await openChat();
    fireEvent.changeText(getField(), '時'.repeat(301));
    expect(screen.getByText('301/300 · Too long')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('keeps text submitted while a question is in flight', async () => {
    const { server } = await openChat();
    server.setDelay(2000);
    await sendQuestion('First?');
    fireEvent.changeText(getField(), 'Second?');
    fireEvent(getField(), 'submitEditing');
    await pressButton('Send');
    expect(listPosts(server).map(({ body }) => body.question)).toEqual([
      'First?',
      'Second?',
    ]);
  });

  it('keeps its text after leaving the screen', async () => {
    await openChat();
    fireEvent.changeText(getField(), 'Why is');
    await pressButton('Back');
    await pressButton('Ask Hop');
    expect(getField()).toHaveDisplayValue('Why is');
  });

  it('is disabled offline, with a banner', async () => {
    const { netInfo } = await openChat();
    await act(async () => netInfo.setOnline(false));
    expect(
      screen.getByText('No internet. Connect to ask Hop.'),
    ).toBeOnTheScreen();
    expect(getField()).toBeDisabled();
  });
});

describe('the daily limit', () => {
  async function sendRefusedQuestion() {
    const { services } = await openChat();
    await Promise.all(
      Array.from({ length: 20 }, () =>
        services.api.askTutor({ question: 'Has?', lang: 'en' }),
      ),
    );
    await sendQuestion('One more?');
    await findText('Hop is having a nap');
    return services;
  }

  it('keeps the refused question, without a retry button', async () => {
    await sendRefusedQuestion();
    expect(screen.getByText('One more?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Try again/ })).toBeNull();
  });

  it('is announced', async () => {
    await sendRefusedQuestion();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('No questions left today'),
    );
  });

  it('renews at resetsAt while the screen stays open', async () => {
    const { clock } = await sendRefusedQuestion();
    clock.advance(DAY_MS);
    await findText('20 questions left today');
    await pressButton('Try again: One more?');
    expect(await findText('She has a cat.')).toBeOnTheScreen();
  });

  it('is not shown for the per-address limit', async () => {
    const { server } = await openChat();
    server.addFault('/tutor', () => ({
      status: 429,
      body: { code: 'throttled' },
    }));
    await sendQuestion('Has?');
    await findText('Hop is very busy. Wait a minute.');
    expect(screen.queryByText('Hop is having a nap')).toBeNull();
  });
});

describe('reporting', () => {
  async function openReportSheet() {
    const { server } = await openChat();
    await sendQuestion('Has?');
    await pressButton('Report this answer');
    return server;
  }

  it('sends the reason and sourceId only', async () => {
    const server = await openReportSheet();
    await pressButton('It’s wrong');
    await pressButton('Done');
    expect(listPosts(server)[1].body).toEqual({
      reason: 'wrong',
      sourceId: 'sample',
    });
    expect(
      screen.getByRole('button', { name: 'Answer reported' }),
    ).toBeDisabled();
  });

  it('can be repeated after a failure', async () => {
    const server = await openReportSheet();
    server.addFault('/tutor/reports', 'network');
    await pressButton('It upset me');
    await findText(/That didn’t send/);
    server.clearFaults();
    await pressButton('It upset me');
    expect(await findText(/grown-up you trust/)).toBeOnTheScreen();
  });
});
