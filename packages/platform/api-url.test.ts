import { parseApiUrl } from './api-url';

it.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com\n'])(
  'accepts %j',
  (value) => {
    expect(parseApiUrl(value)).toBe('https://api.example.com');
  },
);

it.each([undefined, '', 'api.example.com', 'https://', 'https://example.com/api'])(
  'names the setting when it is %j',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('invalid EXPO_PUBLIC_API_URL');
  },
);
