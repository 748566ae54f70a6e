import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { BadgeCode } from '@/api/schema.generated';
import { artworkColors, useColors } from '@/theme';
import { EMBLEMS } from './emblems';

const RIM = { cx: 12, cy: 12, r: 25 };
const RIM_LENGTH = 2 * Math.PI * RIM.r;

interface BadgeMedalProps {
  code: BadgeCode;
  isUnlocked: boolean;
  /** From 0 to 1, drawn along the rim of a locked medal. */
  progressRatio?: number;
  size?: number;
}

export function BadgeMedal({ code, isUnlocked, progressRatio = 0, size = 66 }: BadgeMedalProps) {
  const colors = useColors();
  const inkColor = isUnlocked ? artworkColors.black : colors.textSecondary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-15 -15 54 54" fill="none">
        {isUnlocked ? (
          <>
            <Circle {...RIM} fill={artworkColors.yellow} stroke={inkColor} />
            <Circle {...RIM} r={21.5} stroke={inkColor} strokeOpacity={0.3} />
          </>
        ) : (
          <Circle {...RIM} stroke={inkColor} strokeWidth={0.8} strokeDasharray="2 2" />
        )}
        {!isUnlocked && progressRatio > 0 && (
          <Circle
            {...RIM}
            stroke={colors.accent}
            strokeWidth={3}
            strokeDasharray={`${progressRatio * RIM_LENGTH} ${RIM_LENGTH}`}
            transform="rotate(-90 12 12)"
          />
        )}
        <Path
          d={EMBLEMS[code].join(' ')}
          stroke={inkColor}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
