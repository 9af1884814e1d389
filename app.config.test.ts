import { spawnSync } from 'node:child_process';

const API_URL = 'https://api.mossbit.example';

/** Runs the Expo CLI, because it also applies the config plugins. */
function runExpoConfig(variables, ...flags) {
  const result = spawnSync('node', ['node_modules/expo/bin/cli', 'config', ...flags], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: undefined,
      APPLE_TEAM_ID: undefined,
      ...variables,
    },
  });
  expect(result).toMatchObject({ status: 0 });
  return result;
}

function loadConfig(variables) {
  return JSON.parse(runExpoConfig(variables, '--json').stdout);
}

describe('invite links', () => {
  it('opens only /join of an HTTPS server in the app', () => {
    const { ios, android } = loadConfig({ EXPO_PUBLIC_API_URL: ` ${API_URL}/ ` });

    expect(ios.associatedDomains).toEqual(['applinks:api.mossbit.example']);
    expect(android.intentFilters).toEqual([
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [
          { scheme: 'https', host: 'api.mossbit.example', path: '/join' },
          { scheme: 'http', host: 'api.mossbit.example', path: '/join' },
        ],
      },
    ]);
  });

  it('declares no host for an HTTP server', () => {
    const { ios, android } = loadConfig({ EXPO_PUBLIC_API_URL: 'http://localhost:8080' });

    expect(ios.associatedDomains).toBeUndefined();
    expect(android.intentFilters).toBeUndefined();
  });
});

describe('APPLE_TEAM_ID', () => {
  it('may be missing in development', () => {
    expect(runExpoConfig({}).stderr).not.toContain('appleTeamId');
  });

  it('is reported as missing in a build with a server address', () => {
    expect(runExpoConfig({ EXPO_PUBLIC_API_URL: API_URL }).stderr).toContain('appleTeamId');
  });

  it('replaces the placeholder in development', () => {
    expect(loadConfig({ APPLE_TEAM_ID: 'ABCDE12345' }).ios.appleTeamId).toBe('ABCDE12345');
  });
});
