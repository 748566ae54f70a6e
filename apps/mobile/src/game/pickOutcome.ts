import type { PickDetail } from '@/api/schema.generated';
import { RULES } from './rules';

/** Returns the key of the sentence that says how a scored pick did. */
export function getHeadlineKey(pick: Pick<PickDetail, 'selection' | 'position' | 'resultStatus'> | null) {
  if (!pick) return 'result.noPick';
  if (pick.resultStatus === null) return 'result.unlisted';
  if (pick.resultStatus !== 'finished') return `result.statuses.${pick.resultStatus}` as const;
  if (pick.selection.kind === 'team') return 'result.teamPlaced';
  return pick.position === 1 ? 'result.won' : 'result.placed';
}

/** Returns the key of the label that explains a pick's base points. */
export function getBasePointsKey(pick: Pick<PickDetail, 'selection' | 'basePoints'> | null) {
  if (!pick) return 'pick.missed';
  if (pick.basePoints === RULES.MAX_STAGE_POINTS) return 'result.maximum';
  return pick.selection.kind === 'team' ? 'result.teamPosition' : 'result.position';
}
