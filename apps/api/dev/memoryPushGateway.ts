import type { PushGateway, PushTarget } from '../src/push/pushGateway.ts';

interface RecordedPush extends PushTarget {
  userId: string;
  title: string;
  body: string;
  route: string | undefined;
}

export interface MemoryPushGateway extends PushGateway {
  /** Newest first. */
  pushes: RecordedPush[];
  tokenByUserId: Map<string, string>;
}

export function createMemoryPushGateway(): MemoryPushGateway {
  const pushes: RecordedPush[] = [];
  const tokenByUserId = new Map<string, string>();
  return {
    pushes,
    tokenByUserId,
    register(userId, token) {
      tokenByUserId.set(userId, token);
      return Promise.resolve();
    },
    send(userId, title, body, route, target) {
      pushes.unshift({ userId, title, body, route, ...target });
      return Promise.resolve();
    },
  };
}
