import BlobUtil from 'react-native-blob-util';
import type { DownloadResult, ImageDownload, ImageFiles } from '../shared/services/imageFiles';

const { fs } = BlobUtil;
const root = () => `${fs.dirs.CacheDir}/images`;

const entriesOf = async (path: string) => ((await fs.exists(path)) ? fs.lstat(path) : []);

async function download(folder: string, job: ImageDownload): Promise<DownloadResult> {
  const path = `${folder}/${job.name}`;
  const task = BlobUtil.config({ path, followRedirect: false }).fetch('GET', job.url, job.headers);
  void task.progress({ interval: 200 }, (received, total) =>
    job.onProgress(Number(received), Number(total) > 0 ? Number(total) : null),
  );
  job.signal.addEventListener('abort', () => void task.cancel());
  const { status, headers } = (await task).info();
  const answer = new Headers(headers);
  return {
    status,
    contentType: answer.get('content-type') ?? '',
    expectedBytes: Number(answer.get('content-length')) || null,
    bytes: Number((await fs.stat(path)).size),
  };
}

export const imageFiles: ImageFiles = {
  folder(name) {
    const folder = `${root()}/${name}`;
    return {
      download: job => download(folder, job),
      list: async () =>
        (await entriesOf(folder)).map(file => ({ name: file.filename, bytes: Number(file.size) })),
      uri: async file => `file://${folder}/${file}`,
      async rename(from, to) {
        await fs.mv(`${folder}/${from}`, `${folder}/${to}`);
      },
      remove: file => fs.unlink(`${folder}/${file}`),
    };
  },
  folders: async () => (await entriesOf(root())).map(folder => folder.filename),
  removeFolder: name => fs.unlink(`${root()}/${name}`),
};
