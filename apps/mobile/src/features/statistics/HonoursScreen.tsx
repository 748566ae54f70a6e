import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Honours, Race, RaceHonour, StageHonour } from '@/api/schema.generated';
import { useHonours } from '@/api/statistics';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useOwnUserId } from '@/features/members/useOwnUserId';
import { StageValue } from '@/features/races/StageValue';
import { useRaceText } from '@/features/races/useRaceText';
import { selectTopAndOwn } from '@/game/topEntries';
import { Jersey } from '@/ui/artwork/Jersey';
import { Card } from '@/ui/Card';
import { LabelRow, SectionHeader } from '@/ui/Labels';
import { ListRow, RowText } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';
import { Footnote } from './Footnote';
import { KeyFigure } from './KeyFigure';
import { openHeadToHead } from './navigation';
import { RaceScopedScreen } from './RaceScopedScreen';
import { ScoredStageRow } from './ScoredStageRow';
import { UnscoredRace } from './UnscoredRace';

function Leaders({
  leaders,
  leagueId,
  raceId,
}: Pick<Honours, 'leaders'> & { leagueId: string; raceId: string }) {
  const { t } = useTranslation();
  const ownId = useOwnUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLeaders = isExpanded ? leaders : selectTopAndOwn(leaders, ({ userId }) => userId === ownId);
  if (leaders.length === 0) return null;
  return (
    <>
      <SectionHeader label={t('statistics.honours.leaders')} />
      {shownLeaders.map(({ userId, pseudo, avatarUrl, winCount }) => {
        const isOwn = userId === ownId;
        const rank = leaders.findIndex((leader) => leader.winCount === winCount) + 1;
        return (
          <ListRow
            key={userId}
            isHighlighted={isOwn}
            onPress={isOwn ? undefined : () => openHeadToHead({ leagueId, userId, raceId })}
          >
            <Text variant="number" color="textSecondary" style={styles.rank}>
              {rank}
            </Text>
            <RemoteAvatar name={pseudo} imagePath={avatarUrl} />
            <RowText title={isOwn ? t('common.you') : pseudo} />
            <Text variant="number" aria-label={t('statistics.form.wins', { count: winCount })}>
              {winCount}
            </Text>
          </ListRow>
        );
      })}
      {shownLeaders.length < leaders.length && (
        <TextLink
          label={t('statistics.showMore', { count: leaders.length - shownLeaders.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function StageHonourRow({
  honour: { stage, winners, winnerCount, basePoints, isOwnWin },
}: {
  honour: StageHonour;
}) {
  const { t } = useTranslation();
  const { getStageTitle } = useRaceText();

  function describeWinners(): string {
    if (winnerCount === 0) return t('statistics.honours.noWinner');
    if (winners.length === 0) return t('ranking.playerCount', { count: winnerCount });
    const names = winners.map(({ pseudo }) => pseudo).join(', ');
    if (winners.length === winnerCount) return names;
    return t('statistics.honours.sharedWin', { names, count: winnerCount - winners.length });
  }

  return (
    <ScoredStageRow stage={stage} isHighlighted={isOwnWin}>
      <RowText title={describeWinners()} subtitle={getStageTitle(stage)} />
      <StageValue
        value={String(basePoints)}
        label={t('common.points', { count: basePoints })}
        isWin={basePoints === 1}
      />
    </ScoredStageRow>
  );
}

function PastRaces({ pastRaces }: { pastRaces: RaceHonour[] }) {
  const { t } = useTranslation();
  const ownId = useOwnUserId();
  return (
    <>
      <SectionHeader
        label={t('statistics.honours.pastRaces')}
        detail={pastRaces.length > 0 && t('races.points')}
      />
      {pastRaces.length === 0 && <Footnote text={t('statistics.honours.noPastRace')} />}
      {pastRaces.map(({ race, jerseyColor, winner }) => (
        <ListRow key={race.id} isHighlighted={winner.userId === ownId}>
          <Jersey color={jerseyColor} />
          <RowText title={winner.pseudo} subtitle={`${race.name} · ${race.year}`} />
          <Text variant="number" aria-label={t('common.points', { count: winner.totalPoints })}>
            {winner.totalPoints}
          </Text>
        </ListRow>
      ))}
    </>
  );
}

function RaceHonours({ leagueId, race }: { leagueId: string; race: Race }) {
  const { t } = useTranslation();
  const honoursQuery = useHonours(leagueId, race.id);
  if (!honoursQuery.data)
    return <QueryFallback query={honoursQuery} skeleton={<Skeleton cardHeight={176} />} />;

  const { leagueName, stages, leaders, pastRaces } = honoursQuery.data;
  if (stages.length === 0) {
    return (
      <>
        <UnscoredRace
          race={race}
          title={t('statistics.honours.emptyTitle')}
          message={t('statistics.honours.method')}
        />
        <PastRaces pastRaces={pastRaces} />
      </>
    );
  }
  const ownWinCount = stages.filter(({ isOwnWin }) => isOwnWin).length;
  return (
    <>
      <Card>
        <LabelRow label={leagueName} />
        <KeyFigure
          value={String(ownWinCount)}
          label={t('statistics.honours.ownWins', { count: ownWinCount })}
          caption={t('ranking.afterStages', { count: stages.length })}
        />
      </Card>
      <Leaders leaders={leaders} leagueId={leagueId} raceId={race.id} />
      <PastRaces pastRaces={pastRaces} />
      <SectionHeader label={t('statistics.honours.stageWinners')} detail={t('races.points')} />
      {stages.map((honour) => (
        <StageHonourRow key={honour.stage.id} honour={honour} />
      ))}
      <Footnote text={t('statistics.honours.method')} />
    </>
  );
}

export function HonoursScreen({ leagueId, initialRaceId }: { leagueId: string; initialRaceId?: string }) {
  const { t } = useTranslation();
  return (
    <RaceScopedScreen
      title={t('statistics.honours.title')}
      label={t('statistics.league')}
      initialRaceId={initialRaceId}
      renderContent={(race) => <RaceHonours leagueId={leagueId} race={race} />}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 } });
