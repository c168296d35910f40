export { BookmarkStar } from './components/BookmarkStar';
export { RemoveBookmark } from './components/RemoveBookmark';
export { BookmarksScreen } from './screens/BookmarksScreen';
