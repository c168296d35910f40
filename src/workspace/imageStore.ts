import type { Client } from '../netbox/client';
import { failedWith, Failure } from '../netbox/failure';
import { bestEffort } from '../shared/promises';
import type { WorkspaceServices } from '../shared/services';
import type { ImageDownload } from '../shared/services/imageFiles';
import { createLedger } from './ledger';

const MAX_BYTES = 200e6;
/** A download has this ending until it is known to be a whole image. */
const UNFINISHED = '.part';
/** A download outlives its last watcher by this long, so that the next screen can take it over. */
const HANDOVER_MS = 1000;

interface ImageRequest extends Pick<ImageDownload, 'name' | 'signal' | 'onProgress'> {
  /** With null no download is started, and an image that is not at hand fails as `offline`. */
  url: string | null;
}

interface StoredImage {
  /** An address that `<Image>` can show. */
  uri: string;
  bytes: number;
  /** Removes a file that turned out not to show. */
  discard(): Promise<void>;
}

/** One image on its way, shared by all who wait for it. */
interface Load {
  url: string | null;
  watch(request: ImageRequest): Promise<StoredImage>;
  cancel(): void;
}

/** The profile's downloaded images. */
export function createImageStore(
  services: WorkspaceServices,
  client: Client,
  { scope, ledgerKey }: { scope: string; ledgerKey: string },
) {
  const folder = services.imageFiles.folder(scope);
  const loads = new Map<string, Load>();
  /** What may still write, cancelled or not, by the name of its unfinished file. */
  const drafts = new Map<string, Promise<unknown>>();
  let started = 0;

  const ledger = createLedger(services, {
    key: ledgerKey,
    maxBytes: MAX_BYTES,
    evict: names => Promise.all(names.map(name => folder.remove(name))),
    async survey() {
      const files = (await folder.list()).filter(file => !drafts.has(file.name));
      const abandoned = files.filter(file => file.name.endsWith(UNFINISHED));
      await Promise.all(abandoned.map(file => folder.remove(file.name)));
      return files.filter(file => !abandoned.includes(file)).map(file => [file.name, file.bytes]);
    },
  });

  async function download({ url, name, signal, onProgress }: ImageRequest, draft: string) {
    if (url === null) throw new Failure({ kind: 'offline' });
    try {
      onProgress(0, null);
      const bytes = await client.download(folder, { url, name: draft, signal, onProgress });
      await folder.rename(draft, name);
      return bytes;
    } catch (error) {
      await bestEffort(folder.remove(draft));
      // Only an API call tells the workspace that the server has gone, and so when it is back.
      if (!failedWith(error, 'cancelled', 'tooLarge')) void bestEffort(client.get('status'));
      throw error;
    }
  }

  async function obtain(request: ImageRequest, draft: string): Promise<StoredImage> {
    const { name } = request;
    const kept = (await folder.list()).find(file => file.name === name);
    const bytes = kept?.bytes ?? (await download(request, draft));
    ledger.note(name, bytes);
    if (!kept) void ledger.settleNow();
    return {
      uri: await folder.uri(name),
      bytes,
      discard() {
        ledger.note(name, null);
        return bestEffort(folder.remove(name));
      },
    };
  }

  function startLoad({ url, name }: ImageRequest): Load {
    const controller = new AbortController();
    const watchers = new Set<ImageRequest>();
    let progress: Parameters<ImageRequest['onProgress']> | undefined;
    let stopTimer: (() => void) | undefined;

    function onProgress(received: number, total: number | null) {
      progress = [received, total];
      watchers.forEach(watcher => watcher.onProgress(received, total));
    }

    function retire() {
      stopTimer?.();
      watchers.clear();
      if (loads.get(name) === load) loads.delete(name);
    }

    const draft = `${name}.${started++}${UNFINISHED}`;
    const done = obtain({ url, name, signal: controller.signal, onProgress }, draft).finally(() => {
      retire();
      drafts.delete(draft);
    });

    const load: Load = {
      url,
      watch(request) {
        stopTimer?.();
        watchers.add(request);
        if (progress) request.onProgress(...progress);
        request.signal.addEventListener('abort', () => {
          const wasLast = watchers.delete(request) && watchers.size === 0;
          if (wasLast) stopTimer = services.clock.after(HANDOVER_MS, load.cancel);
        });
        return done;
      },
      cancel() {
        retire();
        controller.abort();
      },
    };
    drafts.set(draft, done);
    loads.set(name, load);
    return load;
  }

  /** The image, which is downloaded unless it is in the folder or already on its way. */
  async function open(request: ImageRequest): Promise<StoredImage> {
    if (request.signal.aborted) throw new Failure({ kind: 'cancelled' });
    const load = loads.get(request.name) ?? startLoad(request);
    try {
      return await load.watch(request);
    } catch (error) {
      if (load.url === request.url || failedWith(error, 'cancelled')) throw error;
      // It was begun with another URL, whose signature may have expired.
      return open(request);
    }
  }

  return {
    open,
    /** Cancels every download, and resolves once nothing more is being written. */
    async stop() {
      loads.forEach(load => load.cancel());
      await Promise.allSettled(drafts.values());
      await ledger.reset();
    },
  };
}
