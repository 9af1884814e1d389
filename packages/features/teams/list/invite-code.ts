const INVITE_URL_PATTERN = /\/join#(\w{8})/i;

/** Returns the code of the invite URL in `text`, or `text` itself if it holds none. */
export function extractInviteCode(text: string): string {
  return INVITE_URL_PATTERN.exec(text)?.[1] ?? text;
}
