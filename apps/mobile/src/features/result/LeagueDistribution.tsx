import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LeagueStageResult, Stage } from '@/api/schema.generated';
import { getStagePath } from '@/features/common/navigation';
import { PickDistribution } from '@/features/statistics/PickDistribution';
import { selectTopAndOwn } from '@/game/topEntries';
import { SectionHeader } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';

interface LeagueDistributionProps {
  stage: Stage;
  distribution: LeagueStageResult['pickDistribution'];
}

/** The league's most popular picks and the player's own, with a link to all of them. */
export function LeagueDistribution({ stage, distribution }: LeagueDistributionProps) {
  const { t } = useTranslation();
  const ownSelectionId = stage.pick?.selection.id;
  const entries = selectTopAndOwn(distribution, ({ selection }) => selection.id === ownSelectionId);
  const totalPickCount = distribution.reduce((sum, { pickCount }) => sum + pickCount, 0);
  return (
    <>
      <SectionHeader
        label={t('leagues.stage.distribution')}
        detail={t('statistics.pickCount', { count: totalPickCount })}
      />
      <PickDistribution entries={entries} ownSelectionId={ownSelectionId} raceId={stage.raceId} />
      <MenuRow
        icon="users"
        title={t('leagues.stage.seePicks')}
        onPress={() => router.push(getStagePath(stage, 'pick'))}
      />
    </>
  );
}
