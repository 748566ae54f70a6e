import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Stage } from '@/api/schema.generated';
import { Screen } from '@/features/common/Screen';
import { useRaceText } from '@/features/races/useRaceText';
import { getPickState } from '@/game/saves';
import { useQueuedSaves } from '@/stores/saveQueue';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow, PageTitle, StatusLabel } from '@/ui/Labels';
import { ScrollContent } from '@/ui/Scrollables';
import { PickSummary } from './PickSummary';

/** Stage pick after the deadline: read-only. */
export function ClosedStage({ stage, onRefresh }: { stage: Stage; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { getStageHeading, describeTerrain } = useRaceText();
  const pickState = getPickState(stage, useQueuedSaves());
  const isCancelled = stage.status === 'cancelled';
  const isScored = stage.status === 'scored';

  return (
    <Screen label={getStageHeading(stage)}>
      <ScrollContent onRefresh={onRefresh}>
        {isCancelled ? (
          <PageTitle title={t('pick.cancelledTitle')} subtitle={t('pick.cancelledMessage')} />
        ) : (
          <PageTitle
            title={t('pick.lockedTitle')}
            subtitle={isScored ? undefined : t('pick.lockedMessage')}
          />
        )}
        <Card>
          <LabelRow
            label={describeTerrain(stage)}
            detail={
              stage.jokerUsed && <StatusLabel icon="star" color="accentText" label={t('pick.joker.played')} />
            }
          />
          <StageProfile type={stage.type} stageNumber={stage.number} height={72} />
          {!isCancelled && <PickSummary pickState={pickState} isOpen={false} />}
          {isScored && (
            <Button
              label={t('pick.seeResult')}
              onPress={() => router.replace(`/races/${stage.raceId}/stages/${stage.id}/result`)}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
