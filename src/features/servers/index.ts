export { ServerBanner } from './components/ServerBanner';
export { ServerSwitcher } from './components/ServerSwitcher';
export { UnreadableProfiles } from './components/UnreadableProfiles';
export { useServerCheck } from './hooks/useServerCheck';
export { createProfiles, ProfilesContext, useActiveProfile, useProfiles } from './profiles';
export { ServerFormScreen } from './screens/ServerFormScreen';
export { ServersScreen } from './screens/ServersScreen';
export { SetupScreen } from './screens/SetupScreen';
