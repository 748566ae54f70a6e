import type { Stage } from '@/api/schema.generated';
import { RULES } from './rules';

const MAX_LOW_POINTS = 10;

export type StageMark = 'joker' | 'missed' | 'winner' | 'low' | 'high' | 'maximum';

/** Classifies a scored stage, for the chart and for the shared text. */
export function getStageMark({ pick, jokerUsed }: Pick<Stage, 'pick' | 'jokerUsed'>): StageMark {
  if (jokerUsed) return 'joker';
  if (!pick) return 'missed';
  const points = pick.basePoints ?? RULES.MAX_STAGE_POINTS;
  if (points === 1) return 'winner';
  if (points === RULES.MAX_STAGE_POINTS) return 'maximum';
  return points <= MAX_LOW_POINTS ? 'low' : 'high';
}

const EMOJI_BY_MARK: Record<StageMark, string> = {
  joker: '⭐',
  missed: '⬛',
  winner: '🟨',
  low: '🟩',
  high: '⬜',
  maximum: '🟥',
};

/** Returns one emoji per scored stage, up to and including `lastStageNumber`. */
export function formatStageMarks(stages: Stage[], lastStageNumber: number): string {
  return stages
    .filter(({ status, number }) => status === 'scored' && number <= lastStageNumber)
    .map((stage) => EMOJI_BY_MARK[getStageMark(stage)])
    .join('');
}
