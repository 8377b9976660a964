import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './src/app/Root';
import { initialMetrics } from './src/app/initialMetrics';
import { ThemeProvider, useBundledFonts } from './src/shared/theme';

export function App() {
  // The splash stays up until something is drawn.
  if (!useBundledFonts()) return null;
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        <Root />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
