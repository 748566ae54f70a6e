import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, textVariants, useColors } from '@/theme';

const MAX_LABEL_SCALE = 1.3;
const READING_VARIANTS: TextVariant[] = ['body', 'bodyStrong', 'caption', 'captionStrong', 'subheading'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={READING_VARIANTS.includes(variant) ? undefined : MAX_LABEL_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
