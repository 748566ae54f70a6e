import { useTranslation } from 'react-i18next';
import type { Category, Stage } from '@/api/schema.generated';
import { useStageStatistics } from '@/api/statistics';
import { getHeadlineKey } from '@/game/pickOutcome';
import { useFormat } from '@/i18n/useFormat';

/** Says how the pick of a scored stage did. `comparison` is empty until the stage's statistics load. */
export function useResultText({ id, pick }: Stage, category: Category) {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormat();
  const { percentile = null, averagePoints = null } = useStageStatistics(id).data ?? {};
  // In French a team's position reads "1re place".
  const position =
    pick?.position && formatOrdinal(pick.position, category === 'women' || pick.selection.kind === 'team');

  function describeComparison(): string {
    if (averagePoints === null) return '';
    // "Better than 0%" would also describe a winner whom everybody picked.
    if (!percentile) return t('statistics.stage.average', { averagePoints });
    return t('statistics.stage.percentile', { percentile, averagePoints });
  }

  return {
    headline: t(getHeadlineKey(pick), { name: pick?.selection.shortName, position }),
    comparison: describeComparison(),
  };
}
