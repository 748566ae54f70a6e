import type { Badge } from '@/api/schema.generated';

const PREVIEW_SIZE = 6;
const MIN_LOCKED_PREVIEW_COUNT = 2;

/** Returns the unlocked badges, oldest first, and the locked ones, nearest to their target first. */
export function splitBadges(badges: Badge[]) {
  return {
    unlockedBadges: badges
      .filter(({ unlockedAt }) => unlockedAt !== null)
      .sort((a, b) => Date.parse(a.unlockedAt ?? '') - Date.parse(b.unlockedAt ?? '')),
    lockedBadges: badges
      .filter(({ unlockedAt }) => unlockedAt === null)
      .sort((a, b) => b.progress / b.target - a.progress / a.target),
  };
}

/** Chooses the badges that Profile shows: the latest unlocked ones, then the next to unlock. */
export function selectPreviewBadges(badges: Badge[]): Badge[] {
  const { unlockedBadges, lockedBadges } = splitBadges(badges);
  const maxUnlockedCount = PREVIEW_SIZE - Math.min(lockedBadges.length, MIN_LOCKED_PREVIEW_COUNT);
  return [...unlockedBadges.slice(-maxUnlockedCount), ...lockedBadges].slice(0, PREVIEW_SIZE);
}
