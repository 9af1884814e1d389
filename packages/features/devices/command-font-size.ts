const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 14;
/** The width of a monospace character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.61;

/** The largest size at which no word of `command`, such as its URL, exceeds `lineWidth`. */
export function getCommandFontSize(command: string, lineWidth: number): number {
  const maxWordLength = Math.max(...command.split(' ').map((word) => word.length));
  const fontSize = Math.floor(lineWidth / (maxWordLength * CHARACTER_WIDTH_RATIO));
  return Math.min(Math.max(fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
}
