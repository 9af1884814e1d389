/** Validates the value of `EXPO_PUBLIC_API_URL`, and removes its trailing slashes. */
export function parseApiUrl(value = ''): string {
  const url = value.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s/]+$/.test(url)) {
    throw new Error(
      `invalid EXPO_PUBLIC_API_URL "${value}": expected the server's origin (no path) at build time, such as https://api.example.com`,
    );
  }
  return url;
}
