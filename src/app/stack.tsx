import { DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../shared/theme';
import type { Routes } from '../workspace';
import { CrashGuard } from './CrashGuard';

export const Stack = createNativeStackNavigator<Routes>();

const screenLayout = ({ children }: { children: ReactNode }) => <CrashGuard>{children}</CrashGuard>;

/** What the root's stack and each tab's have in common. Screens draw their own header. */
export function useStackProps() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return { screenLayout, screenOptions: { headerShown: false, animation } } as const;
}

export function useNavigationTheme(): Theme {
  const { dark, accent, page, panel, ink, line, danger } = useTheme();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: accent,
        background: page,
        card: panel,
        text: ink,
        border: line,
        notification: danger,
      },
    }),
    [accent, danger, dark, ink, line, page, panel],
  );
}
