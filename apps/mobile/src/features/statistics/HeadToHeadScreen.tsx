import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ComparedScore, Comparison, Contestant, HeadToHead, Race } from '@/api/schema.generated';
import { useHeadToHead } from '@/api/statistics';
import { openStage } from '@/features/common/navigation';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useRaceText } from '@/features/races/useRaceText';
import { useFormat } from '@/i18n/useFormat';
import { Jersey } from '@/ui/artwork/Jersey';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { LabelRow, SectionHeader, StatusLabel } from '@/ui/Labels';
import { Column, Divider, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Footnote } from './Footnote';
import { GapChart } from './GapChart';
import { KeyFigure } from './KeyFigure';
import { RaceScopedScreen } from './RaceScopedScreen';
import { UnscoredRace } from './UnscoredRace';

const GAP_COLORS = { ahead: 'success', behind: 'danger', level: 'textSecondary' } as const;

function classifyGap(gap: number): keyof typeof GAP_COLORS {
  if (gap === 0) return 'level';
  return gap < 0 ? 'ahead' : 'behind';
}

function ContestantTotal({ contestant, name }: { contestant: Contestant; name: string }) {
  const { t } = useTranslation();
  return (
    <Column accessible fill align="center">
      <RemoteAvatar name={contestant.pseudo} imagePath={contestant.avatarUrl} size={44} />
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('common.points', { count: contestant.totalPoints })}
      </Text>
    </Column>
  );
}

function GapCard({ headToHead: { leagueName, own, rival, comparisons } }: { headToHead: HeadToHead }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const gap = own.totalPoints - rival.totalPoints;
  const gapKind = classifyGap(gap);
  return (
    <Card>
      <LabelRow label={leagueName} />
      <Row align="flex-start">
        <ContestantTotal contestant={own} name={t('common.you')} />
        <ContestantTotal contestant={rival} name={rival.pseudo} />
      </Row>
      <Divider />
      <KeyFigure
        value={formatNumber(Math.abs(gap))}
        color={GAP_COLORS[gapKind]}
        label={t(`statistics.headToHead.gaps.${gapKind}`, { count: Math.abs(gap) })}
        caption={t('statistics.headToHead.stagesWon', { own: own.stageWinCount, rival: rival.stageWinCount })}
      />
      <Column aria-hidden gap="xs">
        <StatusLabel icon="arrow-up" label={t('common.you')} />
        <GapChart gaps={comparisons.map((comparison) => comparison.gap)} />
        <StatusLabel icon="arrow-down" label={rival.pseudo} />
      </Column>
    </Card>
  );
}

function ScoreCell({
  score,
  isBetter,
  isStage,
}: {
  score: ComparedScore;
  isBetter: boolean;
  isStage: boolean;
}) {
  const { t } = useTranslation();

  function describeScore(): string {
    if (score.source === 'median') return t('statistics.headToHead.median');
    if (!isStage) return t('races.jerseys.label');
    if (score.jokerUsed) return t('pick.joker.name');
    return score.selection?.shortName ?? t('pick.missed');
  }

  const color = isBetter ? 'textPrimary' : 'textSecondary';
  return (
    <Column fill>
      <Row gap="xs">
        <Text variant="number" color={color}>
          {score.points}
        </Text>
        {isBetter && <Icon name="check" size={14} color="accentText" />}
      </Row>
      <Text variant="caption" color={color} numberOfLines={1}>
        {describeScore()}
      </Text>
    </Column>
  );
}

function ComparisonRow({
  comparison: { stage, own, rival, gap },
  rivalName,
}: {
  comparison: Comparison;
  rivalName: string;
}) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const { getStageName } = useRaceText();
  const label = t('statistics.headToHead.row', {
    stage: stage ? getStageName(stage.number) : t('races.jerseys.label'),
    own: own.points,
    rival: rival.points,
    rivalName,
    gap: formatSignedNumber(gap),
  });
  return (
    <ListRow aria-label={label} onPress={stage ? () => openStage(stage) : undefined}>
      <Column style={styles.stageCell}>
        {stage ? <Text variant="smallFigure">{stage.number}</Text> : <Jersey color="yellow" size={26} />}
      </Column>
      <ScoreCell score={own} isBetter={own.points < rival.points} isStage={stage !== null} />
      <ScoreCell score={rival} isBetter={rival.points < own.points} isStage={stage !== null} />
      <Text variant="number" align="right" color={GAP_COLORS[classifyGap(gap)]} style={styles.gapCell}>
        {formatSignedNumber(gap)}
      </Text>
    </ListRow>
  );
}

function ColumnLabels({ rivalName }: { rivalName: string }) {
  const { t } = useTranslation();
  return (
    <Row aria-hidden inset gap="md">
      <Column style={styles.stageCell} />
      {[t('common.you'), rivalName].map((name, index) => (
        <Column key={index} fill>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {name}
          </Text>
        </Column>
      ))}
      <Text variant="label" color="textSecondary" align="right" style={styles.gapCell}>
        {t('statistics.headToHead.gap')}
      </Text>
    </Row>
  );
}

interface RivalProps {
  leagueId: string;
  userId: string;
}

function RaceComparison({ leagueId, userId, race }: RivalProps & { race: Race }) {
  const { t } = useTranslation();
  const headToHeadQuery = useHeadToHead(leagueId, userId, race.id);
  const headToHead = headToHeadQuery.data;
  if (!headToHead)
    return <QueryFallback query={headToHeadQuery} skeleton={<Skeleton cardHeight={420} rowCount={3} />} />;

  const rivalName = headToHead.rival.pseudo;
  if (headToHead.comparisons.length === 0) {
    return (
      <UnscoredRace
        race={race}
        title={t('statistics.headToHead.emptyTitle')}
        message={t('statistics.headToHead.emptyMessage', { rivalName })}
      />
    );
  }
  return (
    <>
      <GapCard headToHead={headToHead} />
      <SectionHeader label={t('statistics.byStage')} />
      <ColumnLabels rivalName={rivalName} />
      {headToHead.comparisons.map((comparison) => (
        <ComparisonRow
          key={comparison.stage?.id ?? 'jerseys'}
          comparison={comparison}
          rivalName={rivalName}
        />
      ))}
      <Footnote text={t('statistics.headToHead.method')} />
    </>
  );
}

export function HeadToHeadScreen({ initialRaceId, ...rivalProps }: RivalProps & { initialRaceId?: string }) {
  const { t } = useTranslation();
  return (
    <RaceScopedScreen
      title={t('statistics.headToHead.title')}
      label={t('statistics.league')}
      initialRaceId={initialRaceId}
      renderContent={(race) => <RaceComparison race={race} {...rivalProps} />}
    />
  );
}

const styles = StyleSheet.create({ stageCell: { width: 28 }, gapCell: { minWidth: 48 } });
