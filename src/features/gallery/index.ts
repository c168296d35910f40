import type { RecordRef } from '../../netbox/records/model';
export const GalleryStrip = (_: { record: RecordRef }) => null;
export const GalleryScreen = () => null;
