import { describe, expect, it } from '@jest/globals';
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
