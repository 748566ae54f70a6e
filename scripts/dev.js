import process from 'node:process';
import concurrently from 'concurrently';

const env = {
  // Dossard uses no Expo service, so its CLI need not reach one to start.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${process.env.PORT ?? 4000}`,
};

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix apps/api', prefixColor: 'yellow' },
    { name: 'metro', command: 'npm run --silent start -w apps/mobile', prefixColor: 'blue', env },
    { name: 'preview', command: 'npm run --silent preview -w apps/mobile', prefixColor: 'green', env },
  ],
  { killOthersOn: ['failure'] },
);

await result.catch(() => {
  process.exitCode = 1;
});
