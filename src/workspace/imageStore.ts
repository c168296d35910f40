import type { Client } from '../netbox/client';
import { bestEffort } from '../shared/promises';
import type { Services } from '../shared/services';
import type { ImageDownload } from '../shared/services/imageFiles';
import { createLedger } from './ledger';

const MAX_BYTES = 200e6;
/** A download has this ending until it is known to be a whole image. */
const UNFINISHED = '.part';

/** The profile's downloaded images. */
export function createImageStore(
  services: Services,
  client: Client,
  { scope, ledgerKey }: { scope: string; ledgerKey: string },
) {
  const folder = services.imageFiles.folder(scope);
  const downloads = new Map<string, Promise<unknown>>();
  let started = 0;

  const ledger = createLedger(services, {
    key: ledgerKey,
    maxBytes: MAX_BYTES,
    evict: names => Promise.all(names.map(name => folder.remove(name))),
    async survey() {
      const files = (await folder.list()).filter(file => !downloads.has(file.name));
      const abandoned = files.filter(file => file.name.endsWith(UNFINISHED));
      await Promise.all(abandoned.map(file => folder.remove(file.name)));
      return files.filter(file => !abandoned.includes(file)).map(file => [file.name, file.bytes]);
    },
  });

  async function download(job: Omit<ImageDownload, 'headers'>, draft: string) {
    try {
      const bytes = await client.download(folder, { ...job, name: draft });
      await folder.rename(draft, job.name);
      ledger.note(job.name, bytes);
      await ledger.settleNow();
    } catch (error) {
      await bestEffort(folder.remove(draft));
      throw error;
    } finally {
      downloads.delete(draft);
    }
  }

  return {
    /** An address that shows the image, which is downloaded unless it is in the folder. */
    async open(job: Omit<ImageDownload, 'headers'>): Promise<string> {
      const kept = (await folder.list()).find(file => file.name === job.name);
      if (kept) {
        ledger.note(kept.name, kept.bytes);
      } else {
        const draft = `${job.name}.${started++}${UNFINISHED}`;
        downloads.set(draft, download(job, draft));
        await downloads.get(draft);
      }
      return folder.uri(job.name);
    },
    /** Resolves once the downloads, which the caller has cancelled, write no more. */
    async settle() {
      await Promise.allSettled(downloads.values());
      await ledger.reset();
    },
  };
}
