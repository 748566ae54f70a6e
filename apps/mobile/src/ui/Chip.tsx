import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { type ColorName, createThemedStyles, MAX_LABEL_SCALE, radius, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'disabled' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** Given for one choice among several; omitted for a plain action. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  color = 'textPrimary',
  fill,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const textColor = isSelected ? 'background' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, fill && styles.fill]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={textColor} />}
      <Text
        variant="captionStrong"
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, with the page margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  fill: { flexGrow: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
