import { StyleSheet } from 'react-native';
import { requiredContext } from '../requiredContext';
import { themes, type Theme } from './tokens';

export * from './tokens';
export { groundFor, readableOn } from './readableOn';

export const [ThemeContext, useTheme] = requiredContext<Theme>('Theme');

/** Builds a style sheet for each theme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const light = StyleSheet.create(build(themes.light));
  const dark = StyleSheet.create(build(themes.dark));
  return function useStyles(): T {
    return useTheme().dark ? dark : light;
  };
}

/** The ground of a bar along the bottom of the screen. */
export const bottomBar = (theme: Theme) => ({
  borderTopWidth: StyleSheet.hairlineWidth,
  borderColor: theme.line,
  backgroundColor: theme.panel,
});
