import { ThemeProvider } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { ServicesContext } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { PlatformContext } from '../../platform/PlatformContext';
import { selectThemeSetting } from '../../redux/slices/settingsSlice';
import type { AppStore } from '../../redux/store';
import type { Services } from '../../services';
import { darkTheme, lightTheme } from '../../themes';
import { ToastProvider } from '../feedback/Toast';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({
  services,
  store,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <PlatformContext value={services.platform}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <PreferenceProviders>{children}</PreferenceProviders>
        </StoreProvider>
      </ServicesContext>
    </PlatformContext>
  );
}

/** Applies the theme and language settings. */
function PreferenceProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const language = useAppLanguage();
  const themeSetting = useAppSelector(selectThemeSetting);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={theme}>
            <ToastProvider>{children}</ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
