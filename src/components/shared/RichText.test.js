import { render, screen } from '@testing-library/react-native';
import RichText from './RichText';

it.each([
  ['Add -ed.', 'Add -\u2060ed.'],
  ['Use verb-ing.', 'Use verb-\u2060ing.'],
  ['Ask a grown-up.', 'Ask a grown-up.'],
])('joins only a suffix to its hyphen in "%s"', (text, expected) => {
  render(<RichText text={text} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
