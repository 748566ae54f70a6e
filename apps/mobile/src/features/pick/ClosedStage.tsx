import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { refetchActiveQueries } from '@/api/queryClient';
import type { Stage } from '@/api/schema.generated';
import { getStagePath } from '@/features/common/navigation';
import { Screen } from '@/features/common/Screen';
import { useRaceText } from '@/features/races/useRaceText';
import { StageStatistics } from '@/features/statistics/StageStatistics';
import { getPickState } from '@/game/saves';
import { useQueuedSaves } from '@/stores/saveQueue';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow, PageTitle, StatusLabel } from '@/ui/Labels';
import { ScrollContent } from '@/ui/Scrollables';
import { LeaguePicks } from './LeaguePicks';
import { PickSummary } from './PickSummary';

function StageCard({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { describeTerrain } = useRaceText();
  const pickState = getPickState(stage, useQueuedSaves());
  return (
    <Card>
      <LabelRow
        label={describeTerrain(stage)}
        detail={
          stage.jokerUsed && <StatusLabel icon="star" color="accentText" label={t('pick.joker.played')} />
        }
      />
      <StageProfile type={stage.type} stageNumber={stage.number} height={72} />
      {stage.status !== 'cancelled' && <PickSummary pickState={pickState} isOpen={false} />}
      {stage.status === 'scored' && (
        <Button label={t('pick.seeResult')} onPress={() => router.replace(getStagePath(stage, 'result'))} />
      )}
    </Card>
  );
}

/** Stage pick after the deadline: read-only, with the picks of the player's leagues. */
export function ClosedStage({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { getStageHeading } = useRaceText();
  return (
    <Screen label={getStageHeading(stage)}>
      {stage.status === 'cancelled' ? (
        <ScrollContent onRefresh={refetchActiveQueries}>
          <PageTitle title={t('pick.cancelledTitle')} subtitle={t('pick.cancelledMessage')} />
          <StageCard stage={stage} />
        </ScrollContent>
      ) : (
        <LeaguePicks
          stage={stage}
          footer={stage.status === 'locked' ? <StageStatistics stage={stage} /> : undefined}
        >
          <PageTitle
            title={t('pick.lockedTitle')}
            subtitle={stage.status === 'scored' ? undefined : t('pick.lockedMessage')}
          />
          <StageCard stage={stage} />
        </LeaguePicks>
      )}
    </Screen>
  );
}
