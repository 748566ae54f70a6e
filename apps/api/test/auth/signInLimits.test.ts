import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/rules/time.ts';
import { setUpTestContext } from '../support/context.ts';
import { EMAIL, receiveCode, requestCode, verifyCode, WRONG_CODE } from '../support/signIn.ts';

const context = setUpTestContext({ TRUSTED_PROXY_COUNT: '1' });

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

function sendWrongCodes(attemptCount) {
  return sendConcurrently(attemptCount, () => verifyCode(context, WRONG_CODE).expect(400));
}

describe('wrong codes', () => {
  async function sendTwentyWrongCodes() {
    for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
      await receiveCode(context);
      await sendWrongCodes(5);
    }
  }

  it.each([
    { attemptCount: 4, status: 200 },
    { attemptCount: 5, status: 400 },
  ])('answers $status to the right code after $attemptCount wrong ones', async ({ attemptCount, status }) => {
    const code = await receiveCode(context);
    await sendWrongCodes(attemptCount);

    const response = await verifyCode(context, code);

    expect(response.status).toBe(status);
  });

  it('refuses even a new code after 20 wrong ones in a day', async () => {
    await sendTwentyWrongCodes();

    const response = await verifyCode(context, await receiveCode(context));

    expect(response.status).toBe(429);
    expect(response.headers['retry-after']).toBe('86400');
  });

  it('accepts a code again a day after 20 wrong ones', async () => {
    await sendTwentyWrongCodes();
    context.clock.advanceTime(DAY_MS);

    const response = await verifyCode(context, await receiveCode(context));

    expect(response.status).toBe(200);
  });
});

describe('requests for one address', () => {
  it('sends 5 codes for 8 concurrent requests', async () => {
    await sendConcurrently(8, () => requestCode(context));

    expect(context.mailer.emails).toHaveLength(5);
  });

  it('says when to retry a sixth request', async () => {
    await sendConcurrently(5, () => requestCode(context));
    context.clock.advanceTime(5 * MINUTE_MS);

    const response = await requestCode(context);

    expect(response.status).toBe(429);
    expect(response.headers['retry-after']).toBe('600');
  });

  it('accepts a sixth request after 15 minutes', async () => {
    await sendConcurrently(5, () => requestCode(context));
    context.clock.advanceTime(15 * MINUTE_MS);

    const response = await requestCode(context);

    expect(response.status).toBe(204);
  });
});

describe('after 100 requests from one IP address', () => {
  it.each([
    { client: 'that address', forwardedFor: '203.0.113.1', status: 429 },
    { client: 'that address with a forged header', forwardedFor: '203.0.113.2, 203.0.113.1', status: 429 },
    { client: 'another address behind the same proxy', forwardedFor: '203.0.113.2', status: 204 },
  ])('answers $status to $client', async ({ forwardedFor, status }) => {
    await sendConcurrently(100, (index) =>
      requestCode(context, `fan${index}@example.org`).set('X-Forwarded-For', '203.0.113.1').expect(204),
    );

    const response = await requestCode(context, EMAIL).set('X-Forwarded-For', forwardedFor);

    expect(response.status).toBe(status);
  });
});
