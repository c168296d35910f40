export { RowsSection } from './components/RowsSection';
export { useWarmUp } from './hooks/useHeadStart';
export { BrowseScreen } from './screens/BrowseScreen';
export { DetailScreen } from './screens/DetailScreen';
export { ListScreen } from './screens/ListScreen';
