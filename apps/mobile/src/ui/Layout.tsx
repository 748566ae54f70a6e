import { type FlexStyle, View, type ViewProps } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  /** Adds the page margin on both sides. */
  inset?: boolean;
}

export function Column({ gap, align, justify, fill, inset, style, ...props }: StackProps) {
  const styles = useStyles();
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, inset && styles.inset, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const styles = useStyles();
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  inset: { paddingHorizontal: spacing.page },
  divider: { height: 1, backgroundColor: colors.border },
}));
