import type { ImageDownload, ImageFiles } from '../../src/shared/services/imageFiles';
import { NO_ANSWER, relayUrl } from '../preview/routes';

const pathOf = (name: string) => `/${encodeURIComponent(name)}`;
const sizeOf = (answer: Response | undefined) =>
  Number(answer?.headers.get('content-length')) || null;

async function download(folder: Cache, { url, headers, name, signal, onProgress }: ImageDownload) {
  const answer = await fetch(relayUrl({ url, redirect: 'keep' }), { headers, signal });
  if (answer.status === NO_ANSWER) throw new Error(await answer.text());

  const expectedBytes = sizeOf(answer);
  let bytes = 0;
  const counting = new TransformStream<Uint8Array>({
    transform(chunk, output) {
      onProgress((bytes += chunk.length), expectedBytes);
      output.enqueue(chunk);
    },
  });
  const file = await new Response(answer.body?.pipeThrough(counting)).blob();
  const contentType = answer.headers.get('content-type') ?? '';
  const stored = { 'content-type': contentType, 'content-length': String(bytes) };
  await folder.put(pathOf(name), new Response(file, { headers: stored }));
  return { status: answer.status, contentType, expectedBytes, bytes };
}

/** By `folder/name`. A file keeps one address for as long as it exists, as it does on a phone. */
const addresses = new Map<string, string>();

function revokeAddresses(isGone: (path: string) => boolean) {
  for (const [path, address] of addresses) {
    if (!isGone(path)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(path);
  }
}

/** Each folder is one of the browser's named caches. */
export const imageFiles: ImageFiles = {
  folders: () => caches.keys(),
  async removeFolder(name) {
    await caches.delete(name);
    revokeAddresses(path => path.startsWith(`${name}/`));
  },
  folder(folderName) {
    const open = () => caches.open(folderName);
    async function remove(name: string) {
      await (await open()).delete(pathOf(name));
      revokeAddresses(path => path === `${folderName}/${name}`);
    }
    async function read(name: string) {
      const file = await (await open()).match(pathOf(name));
      if (!file) throw new Error(`No file ${name}`);
      return file;
    }
    return {
      download: async job => download(await open(), job),
      async uri(name) {
        const file = await (await read(name)).blob();
        const path = `${folderName}/${name}`;
        const address = addresses.get(path) ?? URL.createObjectURL(file);
        addresses.set(path, address);
        return address;
      },
      remove,
      async rename(from, to) {
        await (await open()).put(pathOf(to), await read(from));
        await remove(from);
      },
      async list() {
        const folder = await open();
        return Promise.all(
          (await folder.keys()).map(async request => ({
            name: decodeURIComponent(new URL(request.url).pathname.slice(1)),
            bytes: sizeOf(await folder.match(request)) ?? 0,
          })),
        );
      },
    };
  },
};
