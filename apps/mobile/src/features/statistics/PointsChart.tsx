import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { ComparedStage } from '@/api/schema.generated';
import { openStage } from '@/features/common/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { type BarLayout, calculateBarLayout, hasStageLabel, hasValueLabel } from '@/game/charts';
import { RULES } from '@/game/rules';
import { getStageMark, type StageMark } from '@/game/stageMarks';
import { type ColorName, createThemedStyles, useColors } from '@/theme';
import { ChartLabel, DASH_PATTERN, JokerSymbol, MissedSymbol } from './ChartSymbols';

const CHART_HEIGHT = 144;
const BASELINE_Y = 124;
const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;
const AXIS_VALUES = [RULES.MAX_STAGE_POINTS / 2, RULES.MAX_STAGE_POINTS];

const BAR_COLORS: Record<StageMark, ColorName> = {
  joker: 'accentText',
  missed: 'danger',
  winner: 'accent',
  low: 'textPrimary',
  high: 'textPrimary',
  maximum: 'danger',
};

function scalePoints(points: number): number {
  return BASELINE_Y - Math.max(MIN_BAR_HEIGHT, (points / RULES.MAX_STAGE_POINTS) * MAX_BAR_HEIGHT);
}

/** Its background interrupts the average's line. */
function ValueLabel({ x, y, points }: { x: number; y: number; points: number }) {
  return (
    <>
      <Rect x={x - 5} y={y - 10} width={10} height={12} fill={useColors().surface} />
      <ChartLabel x={x} y={y} color="textPrimary">
        {points}
      </ChartLabel>
    </>
  );
}

function StageBar({ stage, index, layout }: { stage: ComparedStage; index: number; layout: BarLayout }) {
  const mark = getStageMark(stage);
  const color = useColors()[BAR_COLORS[mark]];
  const points = stage.playerPoints ?? 0;
  const x = layout.axisWidth + (index + 0.5) * layout.columnWidth;
  const top = scalePoints(points);
  const hasSymbol = mark === 'joker' || mark === 'missed';
  return (
    <G>
      <Rect
        x={x - layout.barWidth / 2}
        y={top}
        width={layout.barWidth}
        height={BASELINE_Y - top}
        fill={color}
        fillOpacity={mark === 'missed' ? 0.12 : 1}
        stroke={mark === 'missed' ? color : undefined}
      />
      {mark === 'joker' && <JokerSymbol x={x} y={top - 8} />}
      {mark === 'missed' && <MissedSymbol x={x} y={top - 8} />}
      {!hasSymbol && hasValueLabel(layout, points) && <ValueLabel x={x} y={top - 4} points={points} />}
      {hasStageLabel(layout, stage.number, index) && (
        <ChartLabel x={x} y={CHART_HEIGHT - 4}>
          {stage.number}
        </ChartLabel>
      )}
    </G>
  );
}

function PointsAxis({ left, right }: { left: number; right: number }) {
  const colors = useColors();
  return AXIS_VALUES.map((points) => (
    <G key={points}>
      <ChartLabel x={0} y={scalePoints(points) + 4} textAnchor="start">
        {points}
      </ChartLabel>
      <Path d={`M${left} ${scalePoints(points)} H${right}`} stroke={colors.border} />
    </G>
  ));
}

/** The full-height target over one bar, which gives its values to a screen reader. */
function StageColumn({ stage }: { stage: ComparedStage }) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const styles = useStyles();
  const { averagePoints } = stage;
  const facts = [
    getStageName(stage.number),
    t('common.points', { count: stage.playerPoints ?? 0 }),
    stage.jokerUsed && t('pick.joker.name'),
    !stage.pick && t('pick.missed'),
    averagePoints !== null && t('statistics.stage.average', { averagePoints }),
  ];
  return (
    <Pressable
      role="button"
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={() => openStage(stage)}
      style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
    />
  );
}

/** The player's points on each of `stages`, against a line at all players' `averagePoints`. */
export function PointsChart({
  stages,
  averagePoints,
}: {
  stages: ComparedStage[];
  averagePoints: number | null;
}) {
  const colors = useColors();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const layout = calculateBarLayout(width, stages.length);
  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={CHART_HEIGHT}>
            {layout.isDense && <PointsAxis left={layout.axisWidth} right={width} />}
            {averagePoints !== null && (
              <Path
                d={`M${layout.axisWidth} ${scalePoints(averagePoints)} H${width}`}
                stroke={colors.textSecondary}
                strokeDasharray={DASH_PATTERN}
              />
            )}
            {stages.map((stage, index) => (
              <StageBar key={stage.id} stage={stage} index={index} layout={layout} />
            ))}
          </Svg>
        </View>
      )}
      <View style={{ width: layout.axisWidth }} />
      {stages.map((stage) => (
        <StageColumn key={stage.id} stage={stage} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: { flex: 1 },
  pressedColumn: { backgroundColor: colors.selectedBackground },
}));
