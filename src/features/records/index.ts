export { RowsSection } from './components/RowsSection';
export { BrowseScreen } from './screens/BrowseScreen';
export { DetailScreen } from './screens/DetailScreen';
export { ListScreen } from './screens/ListScreen';
