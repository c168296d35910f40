import type { Picture } from '../../../netbox/records/model';
export const PictureSection = (_: { picture: Picture; highlight: number | undefined }) => null;
