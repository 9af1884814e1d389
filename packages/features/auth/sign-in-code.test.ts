import { parseCodeInput } from './sign-in-code';

it.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '12345', '123456', '12345'],
  ['spaces and hyphens', ' 123-456\n', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a pasted email', 'Your code is: 074548. Enter it within 10 minutes.', '', '074548'],
  ['a digit after a complete code', '0000001', '000000', '1'],
  ['a code pasted after two digits', '12074548', '12', '074548'],
])('parses %s', (_name, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
