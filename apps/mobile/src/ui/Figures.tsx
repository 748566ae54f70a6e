import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The longest value that fits a third of a 320-point screen at the full size. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface FigureProps {
  value: string;
  label: string;
  /** Shown after the label. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Figure({ value, label, trailing, onPress }: FigureProps) {
  const styles = useStyles();
  const content = (
    <>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'smallFigure' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      <Row gap="xs" justify="center" wrap>
        <Text variant="label" color="textSecondary" align="center">
          {label}
        </Text>
        {trailing}
      </Row>
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={() => onPress()} style={styles.figure}>
        {content}
      </Touchable>
    );
  return (
    <View accessible style={styles.figure}>
      {content}
    </View>
  );
}

/** Figures side by side, separated by hairlines. */
export function FigureRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.page },
  figure: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
  value: { lineHeight: 34 },
  separator: { width: 1, backgroundColor: colors.border },
}));
