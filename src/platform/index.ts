import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import type { Services } from '../shared/services';
import { clock } from './clock';
import { watchConnectivity } from './connectivity';
import { imageFiles } from './imageFiles';
import { secrets } from './secrets';
import { openStorage } from './storage';
import { transport } from './transport';

/** The phone's side of every service but billing, which the entry point chooses. */
export const phoneServices = (): Omit<Services, 'billing'> => ({
  secrets,
  storage: openStorage('rackpocket'),
  transport,
  imageFiles,
  connectivity: watchConnectivity(),
  clipboard: { read: () => Clipboard.getString(), write: text => Clipboard.setString(text) },
  clock,
  setColorScheme: choice => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
});
