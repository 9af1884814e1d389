export const CODE_LENGTH = 6;

/**
 * The field's digits after `previousCode` was edited to `text`. Digits that do not fit after
 * `previousCode` replace it, so a new code can be typed or pasted without deleting the old one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
