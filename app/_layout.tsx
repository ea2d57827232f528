import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { preloadScreens } from '@/components/laterScreen';
import { ToolPane } from '@/components/tool-list/ToolList';
import { BrokenScreen } from '@/components/ui/BrokenScreen';
import { PALETTES } from '@/components/ui/palettes';
import { ScreenStack } from '@/components/ui/ScreenStack';
import { layout, Palette, useIsWide } from '@/components/ui/theme';
import { Toast } from '@/components/ui/Toast';
import { loadSettings } from '@/hooks/useSettings';

// No anchor: matching one loads a collator at every start. Back goes Home by itself instead.
export const unstable_settings = { screenErrorBoundary: BrokenScreen };

export default function RootLayout() {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const isWide = useIsWide();
  useEffect(() => {
    void loadSettings();
    preloadScreens();
  }, []);
  return (
    <Palette value={colors}>
      <StatusBar style="auto" />
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.ground }}>
        <View role="main" style={{ flex: 1, flexDirection: 'row' }}>
          {isWide && (
            <View
              style={{ width: '32%', minWidth: 320, borderRightWidth: 1, borderColor: colors.line }}
            >
              <ToolPane />
            </View>
          )}
          <View style={layout.fill}>
            <ScreenStack />
            <Toast />
          </View>
        </View>
      </SafeAreaView>
    </Palette>
  );
}
