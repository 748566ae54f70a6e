import { describe, expect, it } from '@jest/globals';
import { getLinkedPath } from '@/game/links';
import createConfig from '../app.config';

describe('app config', () => {
  function createReleaseConfig(variables) {
    Object.assign(process.env, { NODE_ENV: 'production', ...variables });
    return createConfig();
  }

  it.each(['', 'http://192.168.1.20:4000'])('refuses a release with the API address "%s"', (apiUrl) => {
    expect(() => createReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'needs an https EXPO_PUBLIC_API_URL',
    );
  });

  it('takes the identifier and the FCM file from build variables', () => {
    const config = createReleaseConfig({
      EXPO_PUBLIC_API_URL: 'https://api.dossard.example',
      APP_IDENTIFIER: 'org.example.dossard',
      GOOGLE_SERVICES_FILE: './google-services.json',
    });

    expect(config.android).toMatchObject({
      package: 'org.example.dossard',
      googleServicesFile: './google-services.json',
    });
  });
});

describe('link scheme', () => {
  it.each([
    ['dossard://invite/K7M2QX', '/invite/K7M2QX'],
    ['dossard:///leagues/league-1?tab=chat', '/leagues/league-1?tab=chat'],
    ['dossard://', null],
    ['dossard://code?email=lucie', null],
    ['dossard://expo-development-client/?url=metro', null],
    ['com.googleusercontent.apps.client:/oauth2callback', null],
  ])('reads %s as the screen %s', (url, expected) => {
    expect(getLinkedPath(url)).toBe(expected);
  });
});
