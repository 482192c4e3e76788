import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui/Overlays';
import { colors } from './src/constants/theme';
import { PlatformContext } from './src/context/platform';
import { useStartUp } from './src/hooks/useStartUp';
import { Navigator } from './src/navigation/Navigator';
import { queryClient } from './src/stores/queries';
import type { Platform } from './src/types/platform';

export function App({ platform }: { platform: Platform }): ReactNode {
  const ready = useStartUp(platform);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <PlatformContext value={platform}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              {ready && <Navigator />}
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
