import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOperatorSummary } from '@/api/operator/summary';
import type { OperatorSummary, Race } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { useRaceText } from '@/features/races/useRaceText';
import { Jersey } from '@/ui/artwork/Jersey';
import { Card } from '@/ui/Card';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { Row } from '@/ui/Layout';
import { MenuRow, RowText } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { openResultEntry } from '../common/navigation';
import { ScoringFailure } from '../common/ScoringStatus';
import { StageCard } from '../stages/StageCard';

const SECTIONS = [
  { key: 'races', icon: 'flag', href: '/operator/races' },
  { key: 'teams', icon: 'shield', href: '/operator/teams' },
  { key: 'riders', icon: 'user', href: '/operator/riders' },
  { key: 'leagues', icon: 'users', href: '/operator/leagues' },
  { key: 'reports', icon: 'alert-octagon', href: '/operator/reports' },
  { key: 'history', icon: 'clock', href: '/operator/history' },
] as const;

function countTasks({ openReportCount, ...taskLists }: OperatorSummary): number {
  return openReportCount + Object.values(taskLists).flat().length;
}

function getRaceName({ name, year }: Race): string {
  return `${name} ${year}`;
}

function TaskRows({ summary }: { summary: OperatorSummary }) {
  const { t } = useTranslation();
  const { getStageHeading } = useRaceText();
  if (countTasks(summary) === 0) return null;
  return (
    <>
      <SectionHeader label={t('operator.toDo.waiting')} />
      {summary.stagesAwaitingResult.map(({ race, stage }) => (
        <MenuRow
          key={stage.id}
          icon="edit-3"
          title={t(stage.hasResult ? 'operator.stage.completeResult' : 'operator.stage.enterResult')}
          subtitle={`${race.name} · ${getStageHeading(stage)}`}
          onPress={() => openResultEntry(stage.id)}
        />
      ))}
      {summary.missingJerseyWinners.map(({ race, jerseys }) => (
        <MenuRow
          key={race.id}
          icon="award"
          title={t('operator.toDo.jerseyWinners')}
          subtitle={`${getRaceName(race)} · ${jerseys.map((jersey) => t(`races.jerseys.names.${jersey}`)).join(', ')}`}
          onPress={() => router.push(`/operator/races/${race.id}/jersey-winners`)}
        />
      ))}
      {summary.openReportCount > 0 && (
        <MenuRow
          icon="alert-octagon"
          title={t('operator.toDo.reports', { count: summary.openReportCount })}
          onPress={() => router.push('/operator/reports')}
        />
      )}
      {summary.racesWithoutStages.map((race) => (
        <MenuRow
          key={race.id}
          icon="map"
          title={t('operator.stageImport.title')}
          subtitle={getRaceName(race)}
          onPress={() => router.push(`/operator/races/${race.id}/stages/import`)}
        />
      ))}
      {summary.racesWithoutStartList.map((race) => (
        <MenuRow
          key={race.id}
          icon="list"
          title={t('operator.startListImport.title')}
          subtitle={getRaceName(race)}
          onPress={() => router.push(`/operator/races/${race.id}/start-list/import`)}
        />
      ))}
    </>
  );
}

function Tasks({ summary }: { summary: OperatorSummary }) {
  const { t } = useTranslation();
  if (countTasks(summary) === 0) {
    return (
      <Card>
        <Row gap="lg">
          <Jersey color="yellow" size={56} />
          <RowText title={t('operator.toDo.emptyTitle')} subtitle={t('operator.toDo.emptyMessage')} />
        </Row>
      </Card>
    );
  }
  const { stagesAwaitingResult, failedScorings } = summary;
  const mainTask = stagesAwaitingResult.find(({ stage }) => !stage.hasResult) ?? stagesAwaitingResult[0];
  const otherStages = stagesAwaitingResult.filter((task) => task !== mainTask);
  return (
    <>
      {failedScorings.map((failure) => (
        <ScoringFailure key={failure.race.id} {...failure} />
      ))}
      {mainTask && <StageCard {...mainTask} />}
      <TaskRows summary={{ ...summary, stagesAwaitingResult: otherStages, failedScorings: [] }} />
    </>
  );
}

export function ToDoScreen() {
  const { t } = useTranslation();
  const summaryQuery = useOperatorSummary();
  return (
    <Screen label={t('operator.title')}>
      <ScrollContent onRefresh={summaryQuery.refetch}>
        <PageTitle title={t('operator.toDo.title')} />
        {summaryQuery.data ? (
          <Tasks summary={summaryQuery.data} />
        ) : (
          <QueryFallback query={summaryQuery} skeleton={<Skeleton cardHeight={240} rowCount={1} />} />
        )}
        <SectionHeader label={t('operator.toDo.manage')} />
        {SECTIONS.map(({ key, icon, href }) => (
          <MenuRow
            key={key}
            icon={icon}
            title={t(`operator.sections.${key}`)}
            onPress={() => router.push(href)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
