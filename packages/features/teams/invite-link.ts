const LINK_PREFIX = 'mossbit://join/';
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}(\\w{8})`, 'i');

export function createInviteLink(code: string): string {
  return LINK_PREFIX + code;
}

/** Returns the code of the invite link in `text`, or `text` itself if it holds no link. */
export function extractInviteCode(text: string): string {
  return LINK_PATTERN.exec(text)?.[1] ?? text;
}
