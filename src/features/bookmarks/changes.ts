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

function createChanges({ client, userId, amend, reconcile }: Workspace) {
  const wishes = createStore<Record<string, Wish>>(() => ({}));

  /** Sends one change at a time, until the server has what was last chosen. */
  async function grant(key: string, saved: Bookmark | undefined) {
    const pending = () => {
      const wish = wishes.getState()[key];
      return wish?.starred === !saved ? wish : undefined;
    };
    for (let wish = pending(); wish; wish = pending()) {
      if (saved) await removeBookmark(client, saved);
      saved = saved ? undefined : await addBookmark(client, userId, wish.target);
      const kept = saved ? [saved] : [];
      await amend(bookmarksOf(userId), all => [
        ...all.filter(bookmark => targetKey(bookmark) !== key),
        ...kept,
      ]);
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
      throw error;
    } finally {
      wishes.setState(({ [key]: _, ...others }) => others, true);
    }
  }

  return { wishes, choose };
}

const byWorkspace = new WeakMap<Workspace, ReturnType<typeof createChanges>>();

/** The bookmark changes under way, which every screen of a workspace shares. */
export function changesIn(workspace: Workspace) {
  const changes = byWorkspace.get(workspace) ?? createChanges(workspace);
  byWorkspace.set(workspace, changes);
  return changes;
}
