import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AccessContext } from '../features/access';
import { ProfilesContext } from '../features/servers';
import { AppearanceContext } from '../features/settings';
import { i18n } from '../i18n';
import { ServicesContext, type Services } from '../shared/services';
import { ThemeContext, themes } from '../shared/theme';
import { ToastHost } from '../shared/ui';
import { Gate, type GateProps } from './Gate';
import { createRuntime, type Runtime } from './runtime';

interface RackpocketProps extends Pick<GateProps, 'linking'> {
  services: Services;
}

export function Rackpocket({ services, linking }: RackpocketProps) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AccessContext value={runtime.access}>
          <ProfilesContext value={runtime.profiles}>
            <Themed appearance={runtime.appearance}>
              <ToastHost>
                <Gate runtime={runtime} linking={linking} />
              </ToastHost>
            </Themed>
          </ProfilesContext>
        </AccessContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

function Themed({ appearance, children }: Pick<Runtime, 'appearance'> & { children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useStore(appearance.store, state => state.choice);
  const theme = themes[choice === 'system' ? system : choice];
  return (
    <AppearanceContext value={appearance}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.page }]}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
