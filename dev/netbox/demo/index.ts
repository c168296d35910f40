import { loadRecording } from '../recording';
export const demoNetwork = () => loadRecording('../shared/netbox/4.6.8');
