import { createStore } from 'zustand';
import { createAccess } from '../features/access';
import { createProfiles } from '../features/servers';
import { createAppearance } from '../features/settings';
import { bestEffort, oneAtATime } from '../shared/promises';
import type { Services } from '../shared/services';
import { discardWorkspacesExcept, openWorkspace, type Workspace } from '../workspace';

export type Runtime = ReturnType<typeof createRuntime>;

/** The app's long-lived state. It keeps a workspace open while the gate and a profile allow one. */
export function createRuntime(services: Services) {
  const access = createAccess(services);
  const profiles = createProfiles(services);
  const appearance = createAppearance(services);
  const current = createStore<{ workspace: Workspace | null }>(() => ({ workspace: null }));
  const inTurn = oneAtATime();

  function allowedConnection() {
    const { active, token } = profiles.store.getState();
    if (access.store.getState().verdict !== 'open' || !active || !token) return undefined;
    const { id: profileId, tokenRef: scope, baseUrl, userId } = active;
    return { profileId, scope, baseUrl, userId, token };
  }

  function keepWorkspaceInStep() {
    const { workspace } = current.getState();
    const connection = allowedConnection();
    if (connection?.scope === workspace?.scope) return;
    const closing = workspace?.close();
    void inTurn(async () => closing);
    current.setState({ workspace: connection ? openWorkspace(services, connection) : null });
  }

  /** Also runs at launch, to finish a switch or a deletion that was cut off. */
  function discardLeftovers() {
    const activeScope = () => profiles.store.getState().active?.tokenRef;
    void bestEffort(inTurn(() => discardWorkspacesExcept(services, activeScope())));
  }

  /** Returns the way to stop. */
  function start() {
    const stops = [
      access.store.subscribe(keepWorkspaceInStep),
      profiles.store.subscribe((now, before) => {
        keepWorkspaceInStep();
        const moved =
          now.status !== before.status || now.active?.tokenRef !== before.active?.tokenRef;
        if (moved && now.status === 'ready') discardLeftovers();
      }),
      access.start(),
    ];
    void profiles.load();
    void appearance.load();
    return () => {
      stops.forEach(stop => stop());
      void current.getState().workspace?.close();
      current.setState({ workspace: null });
    };
  }

  return { access, profiles, appearance, current, start };
}
