import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../../src/workspace';

const TABS = ['Browse', 'Search', 'Bookmarks', 'Settings'];

type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** A screen's path, and what it was opened with besides, which goes into the query. */
function placeOf(route: Route, tab: string): [path: string, extras: object] {
  switch (route.name) {
    case 'Start':
      return [tab === 'Browse' ? '' : tab.toLowerCase(), {}];
    case 'Servers':
      return ['servers', {}];
    case 'ServerForm':
      return [`servers/${route.params?.profileId ?? 'new'}`, {}];
    case 'Gallery': {
      const { record, imageId } = route.params;
      return [`${record.type}/${record.id}/images/${imageId}`, {}];
    }
    case 'List': {
      const { type, ...extras } = route.params;
      return [type, { ...extras, tab }];
    }
    case 'Detail': {
      const { type, id, highlight } = route.params;
      return [`${type}/${id}`, { highlight, tab }];
    }
    default:
      return ['', {}];
  }
}

function home(tab: string, ...routes: object[]) {
  const stack = { routes: [{ name: 'Start' }, ...(routes as Route[])] };
  return { name: 'Home', state: { routes: [{ name: tab, state: stack }] } };
}

/** Has the address bar follow the screen, with NetBox's own paths. */
export const addresses: LinkingOptions<Routes> = {
  prefixes: [],

  getPathFromState(state) {
    const tabs = state.routes[0]?.state;
    const tab = tabs?.routes[tabs.index ?? 0]?.name ?? 'Browse';
    const focused = findFocusedRoute(state) as Route;
    const route = TABS.includes(focused.name) ? ({ name: 'Start' } as Route) : focused;
    const [path, extras] = placeOf(route, tab);
    const query = new URLSearchParams(
      Object.entries(extras)
        .filter(([name, value]) => value !== undefined && !(name === 'tab' && value === 'Browse'))
        .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : value]),
    );
    return `/${path}${query.size > 0 ? `?${query}` : ''}`;
  },

  getStateFromPath(address) {
    const url = new URL(address, 'http://localhost');
    const path = url.pathname.replace(/^\/|\/$/g, '');
    const {
      tab = 'Browse',
      highlight,
      filter,
      of,
      title,
      text,
    } = Object.fromEntries(url.searchParams);

    const [, isServers, profileId] = /^(servers)(?:\/(.+))?$/.exec(path) ?? [];
    if (isServers) {
      const form = profileId ? [{ name: 'ServerForm', params: { profileId } }] : [];
      return { routes: [{ name: 'Setup' }, home('Settings'), { name: 'Servers' }, ...form] };
    }

    const [, type, id, imageId] =
      /^(\w+\/.+?)(?:\/(\d+)(?:\/images\/(\d+)|\/.*)?)?$/.exec(path) ?? [];
    if (!type) return { routes: [home(TABS.find(name => name.toLowerCase() === path) ?? tab)] };
    if (!id) {
      const list = {
        type,
        title,
        text,
        filter: filter && JSON.parse(filter),
        of: of && JSON.parse(of),
      };
      return { routes: [home(tab, { name: 'List', params: list })] };
    }
    const record = { type, id: Number(id) };
    const params = { ...record, display: `#${id}`, highlight: Number(highlight) || undefined };
    const gallery = imageId
      ? [{ name: 'Gallery', params: { record, imageId: Number(imageId) } }]
      : [];
    return { routes: [home(tab, { name: 'Detail', params }), ...gallery] };
  },
};
