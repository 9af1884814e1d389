import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

it.each([
  ['チーム', 'チ\u2060ーム'],
  ['セッション', 'セ\u2060ッシ\u2060ョン'],
  ['待っています', '待\u2060っています'],
])('forbids a line break before the long-vowel mark or small kana of %s', (text, expected) => {
  render(<Text>{text}</Text>);

  expect(screen.getByText(expected)).toBeVisible();
});
