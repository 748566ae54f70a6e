import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteRace, useOperatorRace } from '@/api/operator/races';
import type { OperatorRace, OperatorStage } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { RaceStatusLabel } from '@/features/races/RaceStatusLabel';
import { StageSummary } from '@/features/races/StageSummary';
import { useRaceText } from '@/features/races/useRaceText';
import { getStageState } from '@/game/operator/stages';
import { useDeadlineClock } from '@/stores/serverClock';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { ListRow, MenuRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { ConfirmRow } from '../common/ConfirmRow';
import { goBackWithNotice } from '../common/navigation';
import { ScoringStatus } from '../common/ScoringStatus';
import { StageStateLabel } from '../stages/StageStateLabel';

function OperatorStageRow({ stage, time }: { stage: OperatorStage; time: number }) {
  const state = getStageState(stage, time);
  return (
    <ListRow
      isHighlighted={state === 'awaitingResult'}
      onPress={() => router.push(`/operator/stages/${stage.id}`)}
    >
      <StageSummary stage={stage}>
        <StageStateLabel state={state} />
      </StageSummary>
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

function RaceOverview({ race }: { race: OperatorRace }) {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle
        title={race.name}
        subtitle={useRaceText().formatRaceDates(race)}
        trailing={<RaceStatusLabel status={race.status} />}
      />
      <ScoringStatus raceId={race.id} />
      <MenuRow
        icon="list"
        title={t('operator.startList.title')}
        subtitle={t(race.hasStartList ? 'operator.race.startListHint' : 'operator.startList.emptyTitle')}
        onPress={() => router.push(`/operator/races/${race.id}/start-list`)}
      />
      {race.jerseys.length > 0 && (
        <MenuRow
          icon="award"
          title={t('operator.jerseyWinners.title')}
          subtitle={t('operator.jerseyWinners.progress', {
            enteredCount: race.jerseyWinners.length,
            jerseyCount: race.jerseys.length,
          })}
          onPress={() => router.push(`/operator/races/${race.id}/jersey-winners`)}
        />
      )}
      <MenuRow
        icon="clock"
        title={t('operator.sections.history')}
        onPress={() => router.push(`/operator/history?raceId=${race.id}`)}
      />
      {race.stageCount > 0 && <SectionHeader label={t('races.stages')} detail={String(race.stageCount)} />}
    </>
  );
}

function RaceActions({ race }: { race: OperatorRace }) {
  const { t } = useTranslation();
  const deleteRace = useDeleteRace(race.id);
  const openStageImport = () => router.push(`/operator/races/${race.id}/stages/import`);
  const openNewStage = () => router.push(`/operator/races/${race.id}/stages/new`);
  return (
    <>
      {race.stageCount === 0 ? (
        <EmptyState title={t('operator.race.noStagesTitle')} message={t('operator.race.noStagesMessage')}>
          <Button label={t('operator.stageImport.title')} onPress={openStageImport} />
          <Button variant="secondary" label={t('operator.stage.add')} onPress={openNewStage} />
        </EmptyState>
      ) : (
        <>
          <SectionHeader label={t('operator.toDo.manage')} />
          <MenuRow icon="plus" title={t('operator.stage.add')} onPress={openNewStage} />
          <MenuRow icon="clipboard" title={t('operator.stageImport.title')} onPress={openStageImport} />
        </>
      )}
      <ConfirmRow action="deleteRace" name={race.name} mutation={deleteRace} onDone={goBackWithNotice} />
    </>
  );
}

export function OperatorRaceScreen({ raceId }: { raceId: string }) {
  const { t } = useTranslation();
  const raceQuery = useOperatorRace(raceId);
  const race = raceQuery.data;
  const time = useDeadlineClock(race?.stages ?? []);
  if (!race) return <FallbackScreen query={raceQuery} />;
  return (
    <Screen
      label={`${t(`races.categories.${race.category}`)} · ${race.year}`}
      action={
        <IconButton
          icon="edit-2"
          label={t('operator.race.edit')}
          onPress={() => router.push(`/operator/races/${raceId}/edit`)}
        />
      }
    >
      <List
        data={race.stages}
        keyExtractor={({ id }) => id}
        onRefresh={raceQuery.refetch}
        renderItem={({ item }) => <OperatorStageRow stage={item} time={time} />}
        ListHeaderComponent={<RaceOverview race={race} />}
        ListFooterComponent={<RaceActions race={race} />}
      />
    </Screen>
  );
}
