import { Path, Text as SvgText, type TextProps } from 'react-native-svg';
import { type ColorName, fonts, useColors } from '@/theme';

export const DASH_PATTERN = '3 3';

interface SymbolProps {
  x: number;
  y: number;
}

export function JokerSymbol({ x, y }: SymbolProps) {
  const star = `M${x} ${y - 5} l1.5 3.3 3.5 .4 -2.6 2.4 .7 3.5 -3.1 -1.8 -3.1 1.8 .7 -3.5 -2.6 -2.4 3.5 -.4 Z`;
  return <Path d={star} fill={useColors().accentText} />;
}

export function MissedSymbol({ x, y }: SymbolProps) {
  return <Path d={`M${x - 3} ${y - 3} l6 6 m0 -6 l-6 6`} stroke={useColors().danger} strokeWidth={1.5} />;
}

export function ChartLabel({
  color = 'textSecondary',
  ...props
}: Omit<TextProps, 'color'> & { color?: ColorName }) {
  return (
    <SvgText fill={useColors()[color]} fontFamily={fonts.mono} fontSize={11} textAnchor="middle" {...props} />
  );
}
