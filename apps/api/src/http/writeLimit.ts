import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors/requestError.ts';
import type { Account } from '../services/sessions.ts';

const MAX_WRITES_PER_MINUTE = 300;

/** Returns a function that counts one write of an account in this process, and refuses past the limit. */
export function createWriteLimit(): (account: Account) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: MAX_WRITES_PER_MINUTE, duration: 60 });
  return async ({ id, role }) => {
    if (role === 'operator') return;
    try {
      await limiter.consume(id);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RateLimitError(
        `Account ${id} exceeded ${MAX_WRITES_PER_MINUTE} writes a minute`,
        rejection.msBeforeNext,
      );
    }
  };
}
