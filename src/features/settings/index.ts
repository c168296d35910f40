export { AppearanceContext, createAppearance } from './appearance';
export { PreferencesScreen } from './screens/PreferencesScreen';
