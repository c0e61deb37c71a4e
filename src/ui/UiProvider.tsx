import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';
import { ToastLayer } from './ToastLayer';

export function UiProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { colors } = theme;
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.background), [colors]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <StatusBar style="light" />
          {children}
          <ToastLayer />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
