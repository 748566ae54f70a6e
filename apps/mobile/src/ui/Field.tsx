import type { ReactNode } from 'react';
import { createThemedStyles, radius, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ErrorText } from './Messages';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, hint and error around a form control, which carries the accessibility label itself. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface FieldButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function FieldButton({
  label,
  text,
  isPlaceholder,
  leading,
  icon = 'chevron-down',
  onPress,
}: FieldButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={() => onPress()} style={styles.frame}>
      {leading}
      <Text color={isPlaceholder ? 'textSecondary' : 'textPrimary'} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  text: { flexGrow: 1, flexShrink: 1, fontSize: 16 },
}));
