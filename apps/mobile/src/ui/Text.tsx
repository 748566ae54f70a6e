import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, MAX_LABEL_SCALE, type TextVariant, textVariants, useColors } from '@/theme';

const READING_VARIANTS: TextVariant[] = ['body', 'bodyStrong', 'caption', 'captionStrong', 'subheading'];

/** True in a part of a screen that does not scroll, where unlimited text would leave no room for the rest. */
export const IsFixedAreaContext = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...props }: TextProps) {
  const colors = useColors();
  const isFixedArea = use(IsFixedAreaContext);
  const isScaleLimited = isFixedArea || !READING_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleLimited ? MAX_LABEL_SCALE : undefined}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
