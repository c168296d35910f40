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

/** Each folder is one of the browser's named caches. */
export const imageFiles: ImageFiles = {
  folders: () => caches.keys(),
  removeFolder: async name => void (await caches.delete(name)),
  folder(folderName) {
    const open = () => caches.open(folderName);
    const remove = async (name: string) => void (await (await open()).delete(pathOf(name)));
    async function read(name: string) {
      const file = await (await open()).match(pathOf(name));
      if (!file) throw new Error(`No file ${name}`);
      return file;
    }
    return {
      download: async job => download(await open(), job),
      uri: async name => URL.createObjectURL(await (await read(name)).blob()),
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
