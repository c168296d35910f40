import { rmSync } from 'node:fs';
import { buildPreview } from '../../dev/preview/server';

export const builtPreview = () => `${process.env.E2E_FOLDER}/preview`;

export default async function build() {
  await buildPreview(builtPreview());
  return () => rmSync(builtPreview(), { recursive: true });
}
