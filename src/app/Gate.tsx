import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { PaywallScreen } from '../features/access';
import { GalleryScreen } from '../features/gallery';
import {
  ServerFormScreen,
  ServersScreen,
  SetupScreen,
  UnreadableProfiles,
} from '../features/servers';
import { Loading, Logo } from '../shared/ui';
import { WorkspaceContext, type Routes } from '../workspace';
import { Home } from './Home';
import type { Runtime } from './runtime';
import { Stack, useNavigationTheme, useStackProps } from './stack';

export interface GateProps {
  runtime: Runtime;
  /** Ties screens to addresses, where an entry point has an address bar. */
  linking?: LinkingOptions<Routes>;
}

/** Registers only the screens that may be reached, so no link or address gets past it. */
export function Gate({ runtime, linking }: GateProps) {
  const verdict = useStore(runtime.access.store, state => state.verdict);
  const profiles = useStore(runtime.profiles.store, state => state.status);
  const activeId = useStore(runtime.profiles.store, state => state.active?.id);
  const themeKnown = useStore(runtime.appearance.store, state => state.loaded);
  const workspace = useStore(runtime.current, state => state.workspace);
  const theme = useNavigationTheme();
  const stackProps = useStackProps();

  if (!verdict || profiles === 'loading' || !themeKnown) {
    return (
      <Loading style={styles.launch}>
        <Logo size={96} />
      </Loading>
    );
  }
  const open = verdict === 'open';
  if (open && profiles === 'unreadable') return <UnreadableProfiles />;

  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onStateChange={workspace?.screenChanged}
      >
        <Stack.Navigator {...stackProps}>
          {open ? (
            // A new key drops every screen of the old server, with its history.
            <Stack.Group navigationKey={workspace?.scope ?? activeId ?? 'setup'}>
              {workspace ? (
                <>
                  <Stack.Screen name="Home" component={Home} />
                  <Stack.Screen name="Gallery" component={GalleryScreen} options={GALLERY} />
                </>
              ) : (
                <Stack.Screen name="Setup" component={SetupScreen} />
              )}
              <Stack.Screen name="Servers" component={ServersScreen} />
              <Stack.Screen name="ServerForm" component={ServerFormScreen} />
            </Stack.Group>
          ) : (
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </WorkspaceContext>
  );
}

/** A swipe there turns to another image, so it must not go back. */
const GALLERY = { animation: 'fade', gestureEnabled: false } as const;

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
