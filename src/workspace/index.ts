export { CachedLabel } from './components/CachedLabel';
export { FailureBanner, PartFailure, ScreenFailure, type Trouble } from './components/Failures';
export { UnloadedSection } from './components/UnloadedSection';
export { useLinks } from './hooks/useLinks';
export { usePullToRefresh } from './hooks/usePullToRefresh';
export { useReachable } from './hooks/useReachable';
export { useResource, useResources, type Reading } from './hooks/useResource';
export { useStack, type Routes, type RouteProps } from './routes';
export {
  discardWorkspacesExcept,
  openWorkspace,
  useWorkspace,
  WorkspaceContext,
  type Workspace,
} from './workspace';
