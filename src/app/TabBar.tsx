import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  bottomBar,
  column,
  makeStyles,
  mostTextScale,
  radius,
  space,
  useTheme,
} from '../shared/theme';
import { Icon, Tappable, Text } from '../shared/ui';

const ICONS = {
  Browse: 'grid_view',
  Search: 'search',
  Bookmarks: 'star',
  Settings: 'settings',
} as const;

export type TabName = keyof typeof ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          const open = () => {
            // On the tab that is already open, this event takes its stack back to the start.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              feedback="fade"
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={ICONS[name]} size={24} color={theme[tone]} />
              </View>
              <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={mostTextScale.tab}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  bar: bottomBar(theme),
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: radius.md },
  selected: { backgroundColor: theme.accentWash },
}));
