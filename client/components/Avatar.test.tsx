import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  ['Maya', 'M'],
  [' élise  Moreau ', 'ÉM'],
  ['Alexandra de la Tour', 'AT'],
])('the name "%s" has the initials %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
