import { createStore } from 'zustand';
import {
  addBookmark,
  bookmarksOf,
  removeBookmark,
  targetKey,
  type Bookmark,
  type BookmarkTarget,
} from '../../netbox/bookmarks';
import type { Workspace } from '../../workspace';

/** What the user last chose for a record, while the server has yet to agree. */
interface Wish {
  target: BookmarkTarget;
  starred: boolean;
}

function createChanges({ client, userId, amend, reconcile, revalidate }: Workspace) {
  const wishes = createStore<Record<string, Wish>>(() => ({}));
  /** Those made on this phone, which are all that is known while the list cannot be loaded. */
  const made = createStore<Bookmark[]>(() => []);

  /** Sends one change at a time, until the server has what was last chosen. */
  async function grant(key: string, saved: Bookmark | undefined) {
    const pending = () => {
      const wish = wishes.getState()[key];
      return wish?.starred === !saved ? wish : undefined;
    };
    for (let wish = pending(); wish; wish = pending()) {
      if (saved) await removeBookmark(client, userId, saved);
      saved = saved ? undefined : await addBookmark(client, userId, wish.target);
      const kept = saved ? [saved] : [];
      const change = (all: Bookmark[]) => [...all.filter(one => targetKey(one) !== key), ...kept];
      made.setState(change, true);
      await amend(bookmarksOf(userId), change);
    }
  }

  /** Rejects, with the choice undone, where the server refuses. */
  async function choose(wish: Wish, saved: Bookmark | undefined) {
    const key = targetKey(wish.target);
    const isUnderWay = key in wishes.getState();
    wishes.setState({ [key]: wish });
    if (isUnderWay) return;
    try {
      await grant(key, saved);
    } catch (error) {
      // The change may have reached the server even though its answer was lost.
      reconcile(bookmarksOf(userId), undefined);
      revalidate();
      throw error;
    } finally {
      wishes.setState(({ [key]: _, ...others }) => others, true);
    }
  }

  return { wishes, made, choose };
}

const byWorkspace = new WeakMap<Workspace, ReturnType<typeof createChanges>>();

/** The bookmark changes under way, which every screen of a workspace shares. */
export function changesIn(workspace: Workspace) {
  const changes = byWorkspace.get(workspace) ?? createChanges(workspace);
  byWorkspace.set(workspace, changes);
  return changes;
}
