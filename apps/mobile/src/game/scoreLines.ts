import type { LeagueScore, Stage, StageBreakdown } from '@/api/schema.generated';
import { getBasePointsKey } from './pickOutcome';
import { RULES } from './rules';

type AdjustmentName = 'bonus' | 'malus' | 'malusFrom' | 'floor' | 'median' | 'rejoined';

/** One term of a score. */
export interface ScoreLine {
  kind: 'base' | 'bonus' | 'malus' | 'joker' | 'adjustment';
  labelKey: ReturnType<typeof getBasePointsKey> | 'pick.joker.name' | `leagues.score.${AdjustmentName}`;
  /** The sender of a malus. */
  name?: string;
  /** True for a token on a joker stage. */
  isBlocked?: boolean;
  /** Null for a token or a joker that was not played. */
  points: number | null;
}

type Modifiers = Pick<StageBreakdown, 'jokerUsed' | 'bonusUsed' | 'maluses'>;

const UNUSED_BONUS: ScoreLine = { kind: 'bonus', labelKey: 'leagues.score.bonus', points: null };
const UNUSED_MALUS: ScoreLine = { kind: 'malus', labelKey: 'leagues.score.malus', points: null };

function createJokerLine(jokerUsed: boolean, basePoints: number): ScoreLine {
  return { kind: 'joker', labelKey: 'pick.joker.name', points: jokerUsed ? -basePoints : null };
}

/** Returns the bonus line, then one line per malus, or one unused line when there is none. */
export function listTokenLines({ jokerUsed, bonusUsed, maluses }: Modifiers): ScoreLine[] {
  const bonusLine = { ...UNUSED_BONUS, isBlocked: jokerUsed, points: jokerUsed ? 0 : -RULES.TOKEN_POINTS };
  const malusLines = maluses.map(({ sender, isBlocked }): ScoreLine => ({
    kind: 'malus',
    labelKey: sender ? 'leagues.score.malusFrom' : 'leagues.score.malus',
    name: sender?.pseudo,
    isBlocked,
    points: isBlocked ? 0 : RULES.TOKEN_POINTS,
  }));
  return [bonusUsed ? bonusLine : UNUSED_BONUS, ...(malusLines.length > 0 ? malusLines : [UNUSED_MALUS])];
}

/** Returns the line, if any, through which the league's median replaces or raises a member's own points. */
export function listMedianLines({ source, points, ownPoints }: LeagueScore): ScoreLine[] {
  if (source === 'median') return [{ kind: 'base', labelKey: 'leagues.score.median', points }];
  if (points === ownPoints) return [];
  return [{ kind: 'adjustment', labelKey: 'leagues.score.rejoined', points: points - ownPoints }];
}

/** Explains a league stage score. The lines add up to `score.points`. */
export function listLeagueScoreLines(breakdown: StageBreakdown, score: LeagueScore): ScoreLine[] {
  if (score.source === 'median') return listMedianLines(score);
  const { basePoints, ownPoints } = score;
  const { selection, jokerUsed } = breakdown;
  const lines: ScoreLine[] = [
    { kind: 'base', labelKey: getBasePointsKey(selection && { selection, basePoints }), points: basePoints },
    ...listTokenLines(breakdown),
    createJokerLine(jokerUsed, basePoints),
  ];
  const floorPoints = ownPoints - lines.reduce((sum, { points }) => sum + (points ?? 0), 0);
  if (floorPoints > 0)
    lines.push({ kind: 'adjustment', labelKey: 'leagues.score.floor', points: floorPoints });
  return [...lines, ...listMedianLines(score)];
}

/** Explains a scored stage in the overall ranking, which has no tokens. */
export function listOverallScoreLines({ pick, jokerUsed }: Stage): ScoreLine[] {
  const basePoints = pick?.basePoints ?? RULES.MAX_STAGE_POINTS;
  return [
    { kind: 'base', labelKey: getBasePointsKey(pick), points: basePoints },
    createJokerLine(jokerUsed, basePoints),
  ];
}

export function isLineUsed({ points }: ScoreLine): boolean {
  return points !== null;
}

/** Returns no line when the only term is a finishing position or a missing pick, which a row's title states. */
export function omitLoneBaseLine(lines: ScoreLine[]): ScoreLine[] {
  const isStatedByTitle = ({ labelKey }: ScoreLine) =>
    labelKey === 'result.position' || labelKey === 'pick.missed';
  return lines.filter(isLineUsed).every(isStatedByTitle) ? [] : lines;
}
