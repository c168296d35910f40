import { SvgXml } from 'react-native-svg';
import logo from './logo.json';

/** The app's icon. `logo.json` is made from `assets/logo.svg`. */
export function Logo({ size }: { size: number }) {
  return <SvgXml xml={logo.svg} width={size} height={size} aria-hidden />;
}
