import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { type Adapters, AdaptersContext } from './device/adapters';
import { NoticeOverlay } from './features/common/NoticeOverlay';
import { SheetProvider } from './ui/Sheet';

export function Providers({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <SheetProvider>{children}</SheetProvider>
              <NoticeOverlay />
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
