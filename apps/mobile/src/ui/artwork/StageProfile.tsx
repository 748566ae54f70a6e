import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { artworkColors, useColors } from '@/theme';
import { calculateProfileHeights, type ProfileType } from './profileShape';

const FLAG_WIDTH = 16;
const FLAG_HEIGHT = 20;
const HATCH_LINES_PER_SEGMENT = 2;

interface Point {
  x: number;
  y: number;
}

function traceHatching(points: Point[], bottom: number): string {
  const lines = points.flatMap((point, index) => {
    const next = points[index + 1];
    if (!next) return [];
    return Array.from({ length: HATCH_LINES_PER_SEGMENT }, (_, lineIndex) => {
      const ratio = lineIndex / HATCH_LINES_PER_SEGMENT;
      return `M${point.x + (next.x - point.x) * ratio} ${point.y + (next.y - point.y) * ratio} V${bottom}`;
    });
  });
  return lines.join(' ');
}

function Stopwatch({ x, y, radius }: Point & { radius: number }) {
  const colors = useColors();
  const crownY = y - radius * 1.35;
  return (
    <G stroke={colors.textPrimary} strokeWidth={radius > 8 ? 1.5 : 1} strokeLinecap="round" fill="none">
      <Circle cx={x} cy={y} r={radius} />
      <Path
        d={`M${x} ${y} l${radius * 0.45} ${-radius * 0.45} M${x} ${y - radius} V${crownY} m${-radius * 0.3} 0 h${radius * 0.6}`}
      />
    </G>
  );
}

interface StageProfileProps {
  type: ProfileType;
  stageNumber: number;
  height: number;
  /** Leaves out the flag and the hatching. */
  isThumbnail?: boolean;
}

/** Illustrates a stage type across the available width. It is not the real route. */
export function StageProfile({ type, stageNumber, height, isThumbnail = false }: StageProfileProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const finishX = isThumbnail ? width : width - FLAG_WIDTH;
  const maxHeight = height - (isThumbnail ? 1 : FLAG_HEIGHT);
  const heights = calculateProfileHeights(type, stageNumber);
  const points = heights.map((ratio, index) => ({
    x: (index / (heights.length - 1)) * finishX,
    y: height - ratio * maxHeight,
  }));
  const ridge = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  const flagY = (points.at(-1)?.y ?? height) - FLAG_HEIGHT;

  return (
    <View
      aria-hidden
      style={[styles.container, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path d={`${ridge} V${height} H0 Z`} fill={colors.accent} />
          {!isThumbnail && (
            <>
              <Path d={traceHatching(points, height)} stroke={artworkColors.black} strokeOpacity={0.16} />
              <Path
                d={`M${finishX} ${flagY} l${FLAG_WIDTH - 1} 5 l${1 - FLAG_WIDTH} 5 Z`}
                fill={artworkColors.red}
              />
              <Path d={`M${finishX} ${flagY} V${height}`} stroke={colors.textPrimary} />
            </>
          )}
          <Path
            d={ridge}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={isThumbnail ? 1.2 : 1.5}
            strokeLinejoin="round"
          />
          {type.endsWith('time_trial') && (
            <Stopwatch x={finishX * 0.7} y={height * 0.38} radius={height * 0.22} />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
