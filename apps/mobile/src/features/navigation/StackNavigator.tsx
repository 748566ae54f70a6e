import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';

/** A native stack without headers: each screen draws its own. */
export function StackNavigator({ children }: { children?: ReactNode }) {
  const backgroundColor = useColors().background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>{children}</Stack>;
}
