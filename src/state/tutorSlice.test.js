import tutorReducer, { MAX_STORED_MESSAGES, questionSent } from './tutorSlice';

it('keeps the last 100 messages', () => {
  const actions = Array.from({ length: MAX_STORED_MESSAGES + 2 }, (_, id) =>
    questionSent({ question: { id } }),
  );
  const { messages } = actions.reduce(tutorReducer, undefined);
  expect([messages.length, messages[0].id]).toEqual([100, 2]);
});
