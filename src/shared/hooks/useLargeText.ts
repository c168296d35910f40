import { useWindowDimensions } from 'react-native';

/** Whether the user's text size is so large that things no longer fit side by side. */
export const useLargeText = () => useWindowDimensions().fontScale >= 1.3;
