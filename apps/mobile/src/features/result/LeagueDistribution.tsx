import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LeagueStageResult, Stage } from '@/api/schema.generated';
import { PickDistribution } from '@/features/statistics/PickDistribution';
import { SectionHeader } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';

const TOP_SELECTION_COUNT = 5;

interface LeagueDistributionProps {
  stage: Stage;
  distribution: LeagueStageResult['pickDistribution'];
}

/** The league's most popular picks and the player's own, with a link to all of them. */
export function LeagueDistribution({ stage: { id, raceId, pick }, distribution }: LeagueDistributionProps) {
  const { t } = useTranslation();
  const ownSelectionId = pick?.selection.id;
  const entries = distribution.filter(
    ({ selection }, index) => index < TOP_SELECTION_COUNT || selection.id === ownSelectionId,
  );
  const totalPickCount = distribution.reduce((sum, { pickCount }) => sum + pickCount, 0);
  return (
    <>
      <SectionHeader
        label={t('leagues.stage.distribution')}
        detail={t('statistics.pickCount', { count: totalPickCount })}
      />
      <PickDistribution entries={entries} ownSelectionId={ownSelectionId} raceId={raceId} />
      <MenuRow
        icon="users"
        title={t('leagues.stage.seePicks')}
        onPress={() => router.push(`/races/${raceId}/stages/${id}/pick`)}
      />
    </>
  );
}
