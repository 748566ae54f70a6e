import { createThemedStyles, spacing } from '@/theme';
import { Text } from '@/ui/Text';

/** The position or points at the end of a stage's row. A win is on yellow. */
export function StageValue({ value, isWin, label }: { value: string; isWin: boolean; label?: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="number"
      aria-label={label}
      color={isWin ? 'textOnAccent' : 'textPrimary'}
      style={isWin && styles.win}
    >
      {value}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  win: { backgroundColor: colors.accent, paddingHorizontal: spacing.sm, paddingVertical: 2 },
}));
