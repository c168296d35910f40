import { installNativeHalves } from './nativeHalves';

// Libraries look for their native halves as they load, so nothing else is imported before this.
installNativeHalves('ios');

jest.requireActual('./release');
