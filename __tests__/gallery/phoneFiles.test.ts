import { waitFor } from '@testing-library/react-native';
import { native } from './nativeFiles';
import { imageFiles } from '../../src/platform/imageFiles';

const folder = imageFiles.folder('lab');

beforeEach(() => native.files.clear());

function startDownload() {
  const controller = new AbortController();
  const job = {
    url: 'https://netbox.example.test/media/front.jpg',
    headers: { Authorization: 'Bearer token' },
    name: 'front',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  const result = folder.download(job);
  return { job, controller, result, request: native.requests.at(-1) };
}

test("a download goes into the profile's folder and follows no redirect", async () => {
  const { job, result, request } = startDownload();
  const options = { path: '/cache/images/lab/front', followRedirect: false };
  expect(request).toMatchObject({ url: job.url, headers: job.headers, options });

  request.receive(80, 80);
  request.finish(200, { 'Content-Type': 'image/jpeg', 'content-length': '80' });
  expect(await result).toEqual({
    status: 200,
    contentType: 'image/jpeg',
    expectedBytes: 80,
    bytes: 80,
  });
  expect(job.onProgress).toHaveBeenCalledWith(80, 80);
  expect(await folder.uri('front')).toBe('file:///cache/images/lab/front');
  expect(await imageFiles.folders()).toEqual(['lab']);
});

test('a compressed answer is measured by its file', async () => {
  const { job, result, request } = startDownload();
  request.receive(70, -1);
  await waitFor(() => expect(job.onProgress).toHaveBeenCalledWith(70, null));

  request.finish(200, { 'Content-Encoding': 'gzip', 'Content-Length': '90' });
  expect(await result).toMatchObject({ expectedBytes: null, bytes: 70 });
});

test('a cancel that the phone missed is sent again', async () => {
  const { job, controller, result, request } = startDownload();
  controller.abort();
  await expect(result).rejects.toThrow('canceled');

  request.receive(10, 80);
  expect(request.cancels).toBe(2);
  expect(job.onProgress).not.toHaveBeenCalled();
});

test('renaming replaces a file', async () => {
  native.files.set('/cache/images/lab/front', 1).set('/cache/images/lab/draft', 2);
  await folder.rename('draft', 'front');
  expect(await folder.list()).toEqual([{ name: 'front', bytes: 2 }]);
});

test('what is not there lists as empty and counts as removed', async () => {
  await folder.remove('front');
  await imageFiles.removeFolder('lab');
  expect(await folder.list()).toEqual([]);
  expect(await imageFiles.folders()).toEqual([]);
});
