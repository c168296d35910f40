import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { BookmarksScreen } from '../features/bookmarks';
import { BrowseScreen, DetailScreen, ListScreen, useWarmUp } from '../features/records';
import { SearchScreen } from '../features/search';
import { useServerCheck } from '../features/servers';
import { PreferencesScreen } from '../features/settings';
import { Stack, useStackProps } from './stack';
import { TabBar, type TabName } from './TabBar';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

/** Each tab has a stack of its own, so it keeps its history and the tab bar stays. */
const startingAt = (first: ComponentType) =>
  function TabStack() {
    return (
      <Stack.Navigator {...useStackProps()}>
        <Stack.Screen name="Start" component={first} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    );
  };

const BrowseTab = startingAt(BrowseScreen);
const SearchTab = startingAt(SearchScreen);
const BookmarksTab = startingAt(BookmarksScreen);
const SettingsTab = startingAt(PreferencesScreen);

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function BackgroundWork() {
  useServerCheck();
  useWarmUp();
  return null;
}

export function Home() {
  return (
    <>
      <Tabs.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Browse" component={BrowseTab} />
        <Tabs.Screen name="Search" component={SearchTab} />
        <Tabs.Screen name="Bookmarks" component={BookmarksTab} />
        <Tabs.Screen name="Settings" component={SettingsTab} />
      </Tabs.Navigator>
      <BackgroundWork />
    </>
  );
}
