import { DeviceEventEmitter, NativeModules } from 'react-native';

/**
 * Stands in for the native half of react-native-blob-util. Where its Android and iOS sources differ,
 * it takes the stricter side. Import it before the library.
 */
export const native = {
  /** Sizes by path. */
  files: new Map(),
  requests: [],
};

const under = path => [...native.files.keys()].filter(file => `${file}/`.startsWith(`${path}/`));

NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ CacheDir: '/cache' }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  enableProgressReport: jest.fn(),
  fetchBlobForm: jest.fn(),

  fetchBlob(options, taskId, method, url, headers, body, done) {
    const emit = (event, facts) =>
      DeviceEventEmitter.emit(`ReactNativeBlobUtil${event}`, { taskId, ...facts });
    native.requests.push({
      taskId,
      options,
      url,
      headers,
      cancels: 0,
      receive(bytes, total) {
        native.files.set(options.path, bytes);
        emit('Progress', { written: total < 0 ? 0 : bytes, total });
      },
      finish(status, answerHeaders) {
        emit('State', { status, headers: answerHeaders });
        done(null, 'path', options.path);
      },
    });
  },
  cancelRequest(taskId) {
    native.requests.find(request => request.taskId === taskId).cancels += 1;
  },

  exists: (path, done) => done(under(path).length > 0),
  stat: (path, done) => done(null, { size: String(native.files.get(path)) }),
  lstat(path, done) {
    const entries = under(path).map(file => ({
      filename: file.slice(path.length + 1).split('/')[0],
      size: String(native.files.get(file)),
    }));
    done(entries.length === 0 && 'No such folder', entries);
  },
  unlink(path, done) {
    const removed = under(path).filter(file => native.files.delete(file));
    done(removed.length === 0 && 'Failed to delete');
  },
  mv(from, to, done) {
    if (native.files.has(to)) return done('An item with the same name exists');
    native.files.set(to, native.files.get(from)).delete(from);
    done();
  },
};
