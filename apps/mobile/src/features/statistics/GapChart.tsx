import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { calculateGapLine } from '@/game/charts';
import { useColors } from '@/theme';
import { DASH_PATTERN } from './ChartSymbols';

const CHART_HEIGHT = 96;
const MARGIN = 4;

/** The running gap, which rises as the player pulls ahead. The list below it gives the values. */
export function GapChart({ gaps }: { gaps: number[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotWidth = width - 2 * MARGIN;
  const { zeroY, points } = calculateGapLine(gaps, plotWidth, CHART_HEIGHT - 2 * MARGIN);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  return (
    <View
      aria-hidden
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT} viewBox={`${-MARGIN} ${-MARGIN} ${width} ${CHART_HEIGHT}`}>
          <Path d={`${line} V${zeroY} Z`} fill={colors.accent} fillOpacity={0.35} />
          <Path
            d={`M0 ${zeroY} H${plotWidth}`}
            stroke={colors.textSecondary}
            strokeDasharray={DASH_PATTERN}
          />
          <Path d={line} fill="none" stroke={colors.textPrimary} strokeWidth={1.5} strokeLinejoin="round" />
          {points.slice(1).map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={2.5} fill={colors.textPrimary} />
          ))}
        </Svg>
      )}
    </View>
  );
}
