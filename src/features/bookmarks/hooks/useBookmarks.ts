import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { bookmarksOf, targetKey, type BookmarkTarget } from '../../../netbox/bookmarks';
import type { Priority } from '../../../netbox/client';
import { asFailure, failedWith } from '../../../netbox/failure';
import { failureText } from '../../../netbox/failureText';
import { isSameRecord, type RecordRef } from '../../../netbox/records/model';
import { useToast } from '../../../shared/ui';
import { useReachable, useResource, useWorkspace } from '../../../workspace';
import { changesIn } from '../changes';

/** The user's bookmarks as they have chosen them, ahead of the server's answer. */
export function useBookmarks(priority?: Priority) {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const changes = changesIn(workspace);
  const wishes = useStore(changes.wishes);
  const made = useStore(changes.made);
  const reading = useResource(bookmarksOf(workspace.userId), { priority });

  const saved = reading.value ?? made;
  const starred: BookmarkTarget[] = [
    ...saved.filter(bookmark => !wishes[targetKey(bookmark)]),
    ...Object.values(wishes).flatMap(wish => (wish.starred ? wish.target : [])),
  ];

  const sayWhy = (error: unknown) =>
    toast(
      failedWith(error, 'forbidden')
        ? t('bookmarks.readOnly')
        : t('bookmarks.unchanged', { cause: failureText(asFailure(error).why).title }),
    );

  return {
    reading,
    starred,
    canChange: useReachable(),
    find: (record: RecordRef) => starred.find(({ link }) => link && isSameRecord(record, link)),
    choose(target: BookmarkTarget, on: boolean) {
      const existing = saved.find(bookmark => targetKey(bookmark) === targetKey(target));
      changes.choose({ target, starred: on }, existing).catch(sayWhy);
    },
  };
}
