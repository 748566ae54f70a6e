import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/theme';

/** A framed block with the page margin. Only a screen's main card has the gold frame. */
export function Card({ isMain = true, style, ...props }: ViewProps & { isMain?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, isMain && styles.main, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.page,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  main: { borderColor: colors.cardBorder },
}));
