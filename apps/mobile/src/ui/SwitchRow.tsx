import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, MOTION_DURATION_MS } from '@/theme';
import { playSelectionHaptic } from './haptics';
import { ListRow, RowText } from './ListRow';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;

function SwitchMark({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, position]} />
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** An on/off setting. The whole row is the control. */
export function SwitchRow({ title, subtitle, value, onValueChange, disabled }: SwitchRowProps) {
  function toggleValue() {
    playSelectionHaptic();
    onValueChange(!value);
  }
  return (
    <ListRow role="switch" aria-checked={value} disabled={disabled} onPress={toggleValue}>
      <RowText title={title} subtitle={subtitle} />
      <SwitchMark isOn={value} />
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: THUMB_SIZE,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    backgroundColor: colors.textSecondary,
    borderRadius: THUMB_SIZE / 2,
  },
  thumbOn: { backgroundColor: colors.textOnAccent },
}));
