import { getCommandFontSize } from './command-font-size';

const COMMAND = 'curl -fsSL https://mossbit.example/hook.sh | sh -s K7QM-2XPD';

it.each([
  [358, 14],
  [248, 13],
  [120, 11],
])('sets the command in a line of %i points at size %i', (lineWidth, expected) => {
  expect(getCommandFontSize(COMMAND, lineWidth)).toBe(expected);
});
