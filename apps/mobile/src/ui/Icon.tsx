import Feather from '@expo/vector-icons/Feather';
import { type ColorName, useColors } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
