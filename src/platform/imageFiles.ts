import BlobUtil from 'react-native-blob-util';
import { bestEffort } from '../shared/promises';
import type { DownloadResult, ImageDownload, ImageFiles } from '../shared/services/imageFiles';

const PROGRESS_INTERVAL_MS = 200;

const { fs } = BlobUtil;
const root = () => `${fs.dirs.CacheDir}/images`;

const sizeOf = async (path: string) => Number((await fs.stat(path)).size);

/** Android gives null for a file that was renamed while it listed the folder. */
const entriesOf = async (path: string) =>
  (await fs.exists(path)) ? (await fs.lstat(path)).filter(Boolean) : [];

/** Android refuses to remove what is not there. */
async function remove(path: string) {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

/** The library has no switch for cookies, so the native projects turn them off at launch. */
async function transfer(path: string, { url, headers, signal, onProgress }: ImageDownload) {
  if (signal.aborted) throw new Error('Cancelled');
  const task = BlobUtil.config({ path, followRedirect: false }).fetch('GET', url, headers);
  const cancel = () => void task.cancel();
  let ended = false;

  void task.progress({ interval: PROGRESS_INTERVAL_MS }, async (received, total) => {
    // iOS misses a cancel that comes before it has started the request.
    if (signal.aborted) return cancel();
    if (total > 0) return onProgress(received, total);
    // Where the server announces no size, `received` stays 0 until the end.
    const written = await bestEffort(sizeOf(path));
    if (!ended) onProgress(written ?? 0, null);
  });
  signal.addEventListener('abort', cancel);
  try {
    return (await task).info();
  } finally {
    ended = true;
    signal.removeEventListener('abort', cancel);
  }
}

async function download(path: string, job: ImageDownload): Promise<DownloadResult> {
  const { status, headers } = await transfer(path, job);
  const header = (wanted: string) =>
    Object.entries<string>(headers ?? {}).find(([name]) => name.toLowerCase() === wanted)?.[1];
  return {
    status,
    contentType: header('content-type') ?? '',
    // iOS unpacks a compressed answer and still gives its packed length.
    expectedBytes: header('content-encoding') ? null : Number(header('content-length')) || null,
    bytes: await sizeOf(path),
  };
}

export const imageFiles: ImageFiles = {
  folder(name) {
    const folder = `${root()}/${name}`;
    const pathOf = (file: string) => `${folder}/${file}`;
    return {
      download: job => download(pathOf(job.name), job),
      list: async () =>
        (await entriesOf(folder)).map(file => ({ name: file.filename, bytes: Number(file.size) })),
      uri: async file => `file://${pathOf(file)}`,
      async rename(from, to) {
        // iOS refuses to move onto a file.
        await remove(pathOf(to));
        await fs.mv(pathOf(from), pathOf(to));
      },
      remove: file => remove(pathOf(file)),
    };
  },
  folders: async () => (await entriesOf(root())).map(folder => folder.filename),
  removeFolder: name => remove(`${root()}/${name}`),
};
