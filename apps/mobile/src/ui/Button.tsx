import { ActivityIndicator } from 'react-native';
import { type ColorName, createThemedStyles, radius, spacing, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

const TEXT_COLORS: Record<Variant, ColorName> = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  plain: 'textSecondary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading = false,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={16} color={color} />
      )}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={useStyles().iconButton}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.textSecondary },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: {},
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
}));
