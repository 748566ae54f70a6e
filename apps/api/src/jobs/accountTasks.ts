import { exchangeAppleCode, exchangeAppleCodeJob, revokeAppleTokenJob } from '../services/appleTokens.ts';
import { defineTask } from './defineTask.ts';

export const accountTasks = [
  defineTask(exchangeAppleCodeJob, exchangeAppleCode),
  defineTask(revokeAppleTokenJob, ({ appleTokenClient, now }, { refreshToken }) =>
    appleTokenClient.revokeToken(refreshToken, now),
  ),
];
