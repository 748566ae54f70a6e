import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { artworkColors, useColors } from '@/theme';

const OUTLINE = 'M17 5 Q24 11 31 5 L40 8 L47 19 L39 23 L36 19 V43 H12 V19 L9 23 L1 19 L8 8 Z';
const ZIPPER = 'M24 8 V20';
const DOT_CENTERS = [
  [8, 15],
  [40, 15],
  [17, 14],
  [31, 14],
  [17, 25],
  [31, 25],
  [24, 30],
  [17, 36],
  [31, 36],
];
const DOT_COLORS = { red_dots: artworkColors.red, blue_dots: artworkColors.blue };

interface JerseyProps {
  color: keyof typeof artworkColors | keyof typeof DOT_COLORS;
  size?: number;
}

export function Jersey({ color, size = 40 }: JerseyProps) {
  const colors = useColors();
  const isDotted = color === 'red_dots' || color === 'blue_dots';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={OUTLINE}
          fill={isDotted ? artworkColors.white : artworkColors[color]}
          stroke={colors.textPrimary}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
        <Path d={ZIPPER} stroke={artworkColors.black} strokeWidth={1} />
        {isDotted &&
          DOT_CENTERS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={2.5} fill={DOT_COLORS[color]} />
          ))}
      </Svg>
    </View>
  );
}
