export { BookmarkStar, RemoveBookmark } from './components/BookmarkStar';
export { BookmarksScreen } from './screens/BookmarksScreen';
