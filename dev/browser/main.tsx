/** The entry of the browser preview: the real app, with the stand-ins handed in. */
import { createRoot } from 'react-dom/client';
import { Rackpocket } from '../../src/app/Rackpocket';
import { addresses } from './addresses';
import { ControlPanel } from './ControlPanel';
import { previewServices } from './services';

const services = previewServices();
// For the browser tests and the console.
Object.assign(window, { services });

// A phone has its fonts before it goes offline.
document.fonts.forEach(font => void font.load());

const rootAt = (id: string) => createRoot(document.getElementById(id) as HTMLElement);
rootAt('app').render(<Rackpocket services={services} linking={addresses} />);

const panel = rootAt('panel');
const wide = matchMedia('(min-width: 1000px)');
const showPanel = () => panel.render(wide.matches && <ControlPanel services={services} />);
wide.addEventListener('change', showPanel);
showPanel();
