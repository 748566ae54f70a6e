import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCancelStage, useClosePicks, useDeleteStage, useOperatorStage } from '@/api/operator/stages';
import type { OperatorStageDetail } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { useRaceText } from '@/features/races/useRaceText';
import { isStageOpen } from '@/game/stages';
import { useDeadlineClock } from '@/stores/serverClock';
import { SectionHeader } from '@/ui/Labels';
import { MenuRow } from '@/ui/ListRow';
import { List } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { ConfirmRow } from '../common/ConfirmRow';
import { goBackWithNotice } from '../common/navigation';
import { ScoringStatus } from '../common/ScoringStatus';
import { useSelections } from '../common/StartListSearch';
import { ResultRow } from '../results/ResultRows';
import { MoveDeadlineRow } from './MoveDeadlineRow';
import { StageCard } from './StageCard';

function StageOverview({ race, stage, result }: OperatorStageDetail) {
  const { t } = useTranslation();
  const name = useRaceText().getStageHeading(stage);
  const isOpen = isStageOpen(stage, useDeadlineClock([stage]));
  const closePicks = useClosePicks(stage.id);
  const cancelStage = useCancelStage(stage.id);
  const deleteStage = useDeleteStage(stage.id);
  return (
    <>
      <ScoringStatus raceId={race.id} />
      <StageCard race={race} stage={stage} />
      <SectionHeader label={t('operator.toDo.manage')} />
      {isOpen && <MoveDeadlineRow stage={stage} />}
      <MenuRow
        icon="edit-2"
        title={t('operator.stage.edit')}
        onPress={() => router.push(`/operator/stages/${stage.id}/edit`)}
      />
      <MenuRow
        icon="clock"
        title={t('operator.sections.history')}
        onPress={() => router.push(`/operator/history?stageId=${stage.id}`)}
      />
      {isOpen && <ConfirmRow icon="lock" action="closePicks" name={name} mutation={closePicks} />}
      {stage.status !== 'cancelled' && (
        <ConfirmRow icon="slash" action="cancelStage" name={name} mutation={cancelStage} />
      )}
      <ConfirmRow action="deleteStage" name={name} mutation={deleteStage} onDone={goBackWithNotice} />
      {result && (
        <SectionHeader label={t('operator.stage.publishedResult')} detail={String(result.rows.length)} />
      )}
    </>
  );
}

function StageContent({
  detail,
  onRefresh,
}: {
  detail: OperatorStageDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const riders = useSelections(detail.race.id);
  const rows = detail.result?.rows.flatMap((row) => {
    const rider = riders?.find(({ id }) => id === row.riderId);
    return rider ? { ...row, rider } : [];
  });
  return (
    <List
      data={rows ?? []}
      keyExtractor={({ riderId }) => riderId}
      renderItem={({ item }) => <ResultRow row={item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={<StageOverview {...detail} />}
    />
  );
}

export function OperatorStageScreen({ stageId }: { stageId: string }) {
  const { t } = useTranslation();
  const stageQuery = useOperatorStage(stageId);
  if (!stageQuery.data)
    return <FallbackScreen query={stageQuery} skeleton={<Skeleton cardHeight={240} rowCount={4} />} />;
  return (
    <Screen label={t('operator.title')}>
      <StageContent detail={stageQuery.data} onRefresh={stageQuery.refetch} />
    </Screen>
  );
}
