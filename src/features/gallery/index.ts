export { GalleryStrip } from './components/GalleryStrip';
export { GalleryScreen } from './screens/GalleryScreen';
