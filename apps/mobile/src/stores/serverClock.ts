import { useSyncExternalStore } from 'react';
import { createPersistedStore } from './deviceStorage';

/** Several checks a second, so that timer drift never makes a countdown skip a second. */
const TICK_INTERVAL_MS = 250;

export const useServerClockStore = createPersistedStore('serverClock', { offsetMs: 0 });

/** Returns the server's time in epoch milliseconds, whatever the phone's clock says. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

/** The server read `serverTime` between the phone's `sentAt` and `receivedAt`, which bounds the offset. */
export function recordServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  const { offsetMs } = useServerClockStore.getState();
  const boundedOffsetMs = Math.min(Math.max(offsetMs, serverTime - receivedAt), serverTime - sentAt);
  if (boundedOffsetMs !== offsetMs) useServerClockStore.setState({ offsetMs: boundedOffsetMs });
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `select(serverTime)`, and re-renders only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  select: (serverTime: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => select(getServerTime()));
}

/** Returns a time to compare with the deadlines of `stages`. It advances only when one of them passes. */
export function useDeadlineClock(stages: { deadline: string }[]): number {
  const deadlines = stages.map(({ deadline }) => Date.parse(deadline));
  return useServerClock((serverTime) =>
    Math.max(0, ...deadlines.filter((deadline) => deadline <= serverTime)),
  );
}
