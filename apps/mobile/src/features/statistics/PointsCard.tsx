import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Race, RaceStatistics } from '@/api/schema.generated';
import { openRace } from '@/features/common/navigation';
import { getStageMark } from '@/game/stageMarks';
import { createThemedStyles, spacing, useColors } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { LabelRow } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { DASH_PATTERN, JokerSymbol, MissedSymbol } from './ChartSymbols';
import { PointsChart } from './PointsChart';

const OUTLINE_BAR_HEIGHTS = [34, 56, 14, 24, 44, 10, 20];

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={15} height={12}>
        {children}
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function Legend({ statistics: { stages, averagePoints } }: { statistics: RaceStatistics }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const marks = stages.map(getStageMark);
  return (
    <Row wrap style={styles.legend}>
      <LegendItem label={t('statistics.chart.average', { averagePoints })}>
        <Path d="M0 6 H15" stroke={colors.textSecondary} strokeDasharray={DASH_PATTERN} />
      </LegendItem>
      {marks.includes('winner') && (
        <LegendItem label={t('statistics.chart.winner')}>
          <Rect x={2} y={4} width={11} height={4} fill={colors.accent} />
        </LegendItem>
      )}
      {marks.includes('joker') && (
        <LegendItem label={t('pick.joker.name')}>
          <JokerSymbol x={8} y={6} />
        </LegendItem>
      )}
      {marks.includes('missed') && (
        <LegendItem label={t('pick.missed')}>
          <MissedSymbol x={8} y={6} />
        </LegendItem>
      )}
    </Row>
  );
}

/** Stands in for the chart until the player has a scored pick in `race`, or until any race exists. */
export function EmptyPointsCard({ race }: { race?: Race }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPlayable = race !== undefined && race.status !== 'finished';
  return (
    <Card>
      <LabelRow label={t('statistics.chart.title')} />
      <Row aria-hidden align="flex-end" justify="center">
        {OUTLINE_BAR_HEIGHTS.map((height, index) => (
          <View key={height} style={[styles.outlineBar, index === 0 && styles.firstBar, { height }]} />
        ))}
      </Row>
      <Column gap="xs">
        <Text variant="heading" align="center">
          {t('statistics.chart.emptyTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {isPlayable
            ? t('statistics.chart.emptyMessage', { race: race.name })
            : t('statistics.chart.nextRaceMessage')}
        </Text>
      </Column>
      {isPlayable && <Button label={t('statistics.chart.makePick')} onPress={() => openRace(race.id)} />}
    </Card>
  );
}

interface PointsCardProps {
  race: Race;
  statistics: RaceStatistics;
  /** Adds a last line that names the race and opens its statistics. */
  onOpen?: () => void;
}

export function PointsCard({ race, statistics, onOpen }: PointsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stages, averagePoints } = statistics;
  if (!stages.some(({ pick, jokerUsed }) => pick !== null || jokerUsed))
    return <EmptyPointsCard race={race} />;
  return (
    <Card>
      <LabelRow label={t('statistics.chart.title')} detail={t('statistics.chart.hint')} />
      <PointsChart stages={stages} averagePoints={averagePoints} />
      {averagePoints !== null && <Legend statistics={statistics} />}
      {onOpen && (
        <Touchable role="link" onPress={onOpen} style={styles.raceLink}>
          <Text variant="captionStrong" style={styles.raceName}>
            {race.name}
          </Text>
          <Icon name="chevron-right" size={16} color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { rowGap: 0 },
  raceLink: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  raceName: { flex: 1 },
  outlineBar: { width: 20, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  firstBar: { borderStyle: 'solid', borderColor: colors.textPrimary, backgroundColor: colors.accent },
}));
