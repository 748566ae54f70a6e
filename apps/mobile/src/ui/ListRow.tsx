import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createThemedStyles, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Marks the player's own row, or the selected one. */
  isHighlighted?: boolean;
}

/** A full-width row with the page margin and a divider. It is a control when it has `onPress`. */
export function ListRow({ children, isHighlighted, ...props }: ListRowProps) {
  const styles = useStyles();
  const style = [styles.row, isHighlighted && styles.highlighted];
  const content = <View style={styles.content}>{children}</View>;
  if (props.onPress)
    return (
      <Touchable style={style} {...props}>
        {content}
      </Touchable>
    );
  const label = props['aria-label'];
  return (
    <View role="group" accessible={label !== undefined} aria-label={label} style={style}>
      {content}
    </View>
  );
}

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  isStruckOut?: boolean;
}

export function RowText({ title, subtitle, titleColor, isStruckOut }: RowTextProps) {
  const styles = useStyles();
  return (
    <Column fill>
      <Text
        variant="bodyStrong"
        color={isStruckOut ? 'textSecondary' : titleColor}
        style={isStruckOut && styles.struckOut}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

/** A row that opens a screen or a sheet. */
export function MenuRow({
  icon,
  onPress,
  disabled,
  ...text
}: RowTextProps & { icon: IconName; onPress: () => void; disabled?: boolean }) {
  return (
    <ListRow onPress={() => onPress()} disabled={disabled}>
      <Icon name={icon} color={text.titleColor ?? 'textSecondary'} />
      <RowText {...text} />
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle'}
      size={22}
      color={isSelected ? 'textPrimary' : 'textSecondary'}
    />
  );
}

/** One choice among several. */
export function RadioRow({
  isSelected,
  children,
  ...props
}: Omit<ListRowProps, 'isHighlighted'> & { isSelected: boolean }) {
  return (
    <ListRow role="radio" aria-checked={isSelected} isHighlighted={isSelected} {...props}>
      {children}
      <RadioMark isSelected={isSelected} />
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.page },
  highlighted: { backgroundColor: colors.selectedBackground },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  struckOut: { textDecorationLine: 'line-through' },
}));
