import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Launch from './app/shell/Launch';
import CrashBoundary from './components/layout/CrashBoundary';
import { newQueryClient } from './src/shared/query/client';
import { useTheme } from './theme';
import { fonts } from './theme/fonts';

preventAutoHideAsync();

export default function App() {
  const [queryClient] = useState(newQueryClient);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const backgroundColor = useTheme().colors.page;

  useEffect(() => {
    setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  useEffect(() => {
    if (fontError) console.warn('Using the system font', fontError);
  }, [fontError]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <CrashBoundary>
              <Launch fontsSettled={fontsLoaded || Boolean(fontError)} />
            </CrashBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
