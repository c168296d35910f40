import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import type { Identity } from '../../netbox/connection/identity';
import { bestEffort, oneAtATime } from '../../shared/promises';
import { requiredContext } from '../../shared/requiredContext';
import type { Services } from '../../shared/services';
import { storedDocument } from '../../shared/storedDocument';

const serverProfile = z.object({
  id: z.string(),
  name: z.string(),
  baseUrl: z.string().startsWith('https://'),
  /** The token's key in the secure store. A new server or token always gets a new one. */
  tokenRef: z.string(),
  serverVersion: z.string(),
  username: z.string(),
  userId: z.number(),
  tokenTerms: z.object({ mayWrite: z.boolean(), expiresAt: z.string().nullable() }).nullable(),
  lastConnectedAt: z.string(),
  isActive: z.boolean(),
});
export type ServerProfile = z.infer<typeof serverProfile>;

interface ProfilesState {
  status: 'loading' | 'unreadable' | 'ready';
  profiles: ServerProfile[];
  active: ServerProfile | undefined;
  /** The active profile's token: null where it is gone, undefined where it could not be read. */
  token: string | null | undefined;
}

interface TestedServer {
  /** The profile that is being edited, if any. */
  id: string | undefined;
  name: string;
  baseUrl: string;
  token: string;
  identity: Identity;
}

/** Leaves exactly one active: the one named, or else the one that was, or else the first. */
function activating(profiles: ServerProfile[], id?: string) {
  const active =
    profiles.find(profile => profile.id === id) ??
    profiles.find(profile => profile.isActive) ??
    profiles[0];
  return profiles.map(profile => ({ ...profile, isActive: profile === active }));
}

type Profiles = ReturnType<typeof createProfiles>;

/**
 * The saved servers. Each change takes effect in one write, of the list: a token is stored before
 * the list names it and removed after, so being cut off leaves the old state or the new.
 */
export function createProfiles({ storage, secrets, clock }: Services) {
  const schema = z.array(serverProfile);
  const stored = storedDocument(storage, { key: 'profiles', version: 1, schema });
  const store = createStore<ProfilesState>(() => ({
    status: 'loading',
    profiles: [],
    active: undefined,
    token: null,
  }));
  const inTurn = oneAtATime();

  /** Also removes the tokens that outlived an uninstall on iOS. */
  async function removeUnusedTokens() {
    const used = ((await stored.read()) ?? []).map(profile => profile.tokenRef);
    const unused = (await secrets.keys()).filter(key => !used.includes(key));
    if (unused.length > 0) await secrets.remove(unused);
  }

  async function publish(profiles: ServerProfile[]) {
    const before = store.getState();
    const active = profiles.find(profile => profile.isActive);
    const held = active?.tokenRef === before.active?.tokenRef ? before.token : undefined;
    const token = active ? (held ?? (await bestEffort(secrets.get(active.tokenRef)))) : null;
    store.setState({ status: 'ready', profiles, active, token });
  }

  /** Rejects, with nothing changed, where it cannot be stored. */
  const change = (
    edit: (profiles: ServerProfile[]) => ServerProfile[] | Promise<ServerProfile[]>,
  ) =>
    inTurn(async () => {
      try {
        const profiles = await edit(store.getState().profiles);
        await stored.write(profiles);
        await publish(profiles);
      } finally {
        await bestEffort(removeUnusedTokens());
      }
    });

  const now = () => new Date(clock.now()).toISOString();

  return {
    store,

    load: () =>
      inTurn(async () => {
        const profiles = await bestEffort(stored.read());
        if (profiles === undefined) return store.setState({ status: 'unreadable' });
        await publish(profiles ?? []);
        await bestEffort(removeUnusedTokens());
      }),

    tokenOf: (profile: ServerProfile) => secrets.get(profile.tokenRef),

    /** A new profile becomes the active one. An edited one stays as it was. */
    save: ({ id, name, baseUrl, token, identity }: TestedServer) =>
      change(async profiles => {
        const old = profiles.find(profile => profile.id === id);
        const unchanged =
          old?.baseUrl === baseUrl && token === (await bestEffort(secrets.get(old.tokenRef)));
        const tokenRef = unchanged ? old.tokenRef : uuid();
        if (!unchanged) await secrets.set(tokenRef, token);

        const fields = { name, baseUrl, tokenRef, ...identity, lastConnectedAt: now() };
        if (old)
          return profiles.map(profile => (profile === old ? { ...old, ...fields } : profile));
        const added = { id: uuid(), ...fields, isActive: true };
        return activating([...profiles, added], added.id);
      }),

    /** Notes what the server has just said about the token stored under `tokenRef`. */
    noteConnection: (tokenRef: string, identity: Partial<Identity>) =>
      change(profiles =>
        profiles.map(profile => {
          if (profile.tokenRef !== tokenRef) return profile;
          const tokenTerms = identity.tokenTerms ?? profile.tokenTerms;
          return { ...profile, ...identity, tokenTerms, lastConnectedAt: now() };
        }),
      ),

    switchTo: (id: string) => change(profiles => activating(profiles, id)),

    remove: (id: string) =>
      change(profiles => activating(profiles.filter(profile => profile.id !== id))),

    removeAll: () => change(() => []),
  };
}

export const [ProfilesContext, useProfiles] = requiredContext<Profiles>('Profiles');

export const useActiveProfile = () => useStore(useProfiles().store, state => state.active);
