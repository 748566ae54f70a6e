import type { ColorName } from '@/theme';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface KeyFigureProps {
  value: string;
  label: string;
  caption: string;
  color?: ColorName;
}

/** The one large figure of a screen. */
export function KeyFigure({ value, label, caption, color = 'accentText' }: KeyFigureProps) {
  return (
    <Column accessible>
      <Text variant="score" color={color} align="center">
        {value}
      </Text>
      <Text variant="heading" align="center">
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </Column>
  );
}
