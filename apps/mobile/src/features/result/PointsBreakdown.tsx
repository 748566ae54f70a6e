import { useTranslation } from 'react-i18next';
import { useLeagues } from '@/api/leagues';
import { useLeagueStageResult } from '@/api/leagueScores';
import type { LeagueProfile, Stage } from '@/api/schema.generated';
import { RetryBanner } from '@/features/common/SectionFallback';
import { listLeagueScoreLines, listOverallScoreLines } from '@/game/scoreLines';
import { useSelectedLeague } from '@/stores/selectedLeague';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { LeagueDistribution } from './LeagueDistribution';
import { LeagueSelect } from './LeagueSelect';
import { ScoreTable, ScoreTableSkeleton } from './ScoreTable';

function OverallBreakdown({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return (
    <Card>
      <LabelRow label={t('result.breakdown')} />
      <ScoreTable lines={listOverallScoreLines(stage)} totalPoints={stage.playerPoints} />
    </Card>
  );
}

interface LeagueBreakdownProps {
  stage: Stage;
  leagues: LeagueProfile[];
  league: LeagueProfile;
}

function LeagueBreakdown({ stage, leagues, league }: LeagueBreakdownProps) {
  const { t } = useTranslation();
  const resultQuery = useLeagueStageResult(league.id, stage.id);
  const breakdown = resultQuery.data?.ownBreakdown;
  const score = breakdown?.score;

  if (!score && !resultQuery.isPending) {
    return (
      <Column gap="sm">
        <OverallBreakdown stage={stage} />
        <RetryBanner query={resultQuery} message={t('leagues.stage.loadFailed', { name: league.name })} />
      </Column>
    );
  }
  return (
    <Column>
      <Card>
        <LeagueSelect leagues={leagues} selectedLeague={league} />
        {score ? (
          <ScoreTable lines={listLeagueScoreLines(breakdown, score)} totalPoints={score.points} />
        ) : (
          <ScoreTableSkeleton />
        )}
        {score && score.points !== stage.playerPoints && (
          <Text variant="caption" color="textSecondary">
            {t('leagues.stage.overallPoints', {
              points: t('common.points', { count: stage.playerPoints ?? 0 }),
            })}
          </Text>
        )}
      </Card>
      {resultQuery.data && (
        <LeagueDistribution stage={stage} distribution={resultQuery.data.pickDistribution} />
      )}
    </Column>
  );
}

/** The player's points in the selected league, or without a league their overall points. */
export function PointsBreakdown({ stage }: { stage: Stage }) {
  const leagues = useLeagues().data?.leagues ?? [];
  const league = useSelectedLeague(leagues);
  return league ? (
    <LeagueBreakdown stage={stage} leagues={leagues} league={league} />
  ) : (
    <OverallBreakdown stage={stage} />
  );
}
