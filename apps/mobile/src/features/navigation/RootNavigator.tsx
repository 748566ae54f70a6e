import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useDeferredSignOut } from '@/api/auth';
import { useProfile } from '@/api/profile';
import { useAccountSync } from '@/features/account/useAccountSync';
import { useSessionStore } from '@/stores/session';
import { useColors, useIsDarkTheme } from '@/theme';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  const isSuspended = useProfile().data?.isSuspended === true && session !== null;
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  useAccountSync();
  useDeferredSignOut();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <StackNavigator>
        <Stack.Protected guard={session?.hasPseudo === true && !isSuspended}>
          <Stack.Screen name="(player)" />
        </Stack.Protected>
        <Stack.Protected guard={isSuspended}>
          <Stack.Screen name="suspended" />
        </Stack.Protected>
        <Stack.Protected guard={session?.hasPseudo === false}>
          <Stack.Screen name="pseudo" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="code" />
        </Stack.Protected>
      </StackNavigator>
    </ThemeProvider>
  );
}
