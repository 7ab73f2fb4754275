import { render, screen } from '@testing-library/react-native';

import { Text } from '../Text';

test.each([
  ['Jürgen', 'font-display'],
  ['Şükrü', 'font-heavy'],
])('a title with the name %s uses %s', (name, expectedClassName) => {
  render(<Text variant="title">{name}</Text>);

  const classNames: string[] = screen.getByText(name).props.className.split(' ');
  expect(classNames.filter((className) => className.startsWith('font-'))).toEqual([
    expectedClassName,
  ]);
});
