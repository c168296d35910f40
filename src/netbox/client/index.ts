import type { Services } from '../../shared/services';
import type { ImageDownload, ImageFolder } from '../../shared/services/imageFiles';
import { asFailure, failedWith, Failure } from '../failure';
import type { Params } from '../resource';
import { readAnswer } from './answer';
import { createAttempts, type AttemptOptions } from './attempt';
import { apiTarget, imageTarget } from './targets';

export type { AttemptOptions } from './attempt';
export type { Priority } from './requestQueue';

const ANSWER_LIMIT_MB = 20;
const IMAGE_LIMIT_MB = 50;
const SUCCESS = { GET: 200, POST: 201, DELETE: 204 } as const;
const BOOKMARKS = 'extras/bookmarks';

export interface Credentials {
  /** As `cleanServerUrl` gives it. */
  baseUrl: string;
  token: string;
}

export type Client = ReturnType<typeof createClient>;

/**
 * The only way to a server. It reads anything, writes only bookmarks, and throws only `Failure`.
 * `onOutcome` hears how each API call ended.
 */
export function createClient(
  { baseUrl, token }: Credentials,
  services: Pick<Services, 'transport' | 'clock' | 'connectivity'>,
  onOutcome?: (failure: Failure | null) => void,
) {
  const attempts = createAttempts(services);

  /** The one place that attaches the token. */
  const headersFor = (url: string): Record<string, string> =>
    url.startsWith(`${baseUrl}/`) ? { Authorization: `Bearer ${token}` } : {};

  async function call(
    method: keyof typeof SUCCESS,
    url: string,
    options: AttemptOptions = {},
    json?: object,
  ) {
    try {
      const answer = await attempts.run(options, async attempt => {
        attempt.startTimer();
        const onProgress = (bytes: number) => attempt.limitSize(bytes, ANSWER_LIMIT_MB);
        const headers = { ...headersFor(url), ...(json && { 'Content-Type': 'application/json' }) };
        const body = json && JSON.stringify(json);
        const whole = await attempt.inTurn(() =>
          services.transport({ method, url, headers, body, signal: attempt.signal, onProgress }),
        );
        onProgress(whole.body.length);
        return whole;
      });
      const result = readAnswer(answer, url, SUCCESS[method]);
      onOutcome?.(null);
      return result;
    } catch (error) {
      const failure = asFailure(error);
      onOutcome?.(failure);
      throw failure;
    }
  }

  /** Writes an image into the folder and gives its size. After a failure the file is no image. */
  async function download(folder: ImageFolder, job: Omit<ImageDownload, 'headers'>) {
    const url = imageTarget(baseUrl, job.url);
    let hasBegun = false;
    const arriving = attempts.run({ signal: job.signal, priority: 'idle' }, attempt =>
      attempt.inTurn(async () => {
        attempt.startTimer();
        const result = await folder.download({
          url,
          headers: headersFor(url),
          name: job.name,
          signal: attempt.signal,
          onProgress(received, total) {
            attempt.startTimer();
            attempt.limitSize(Math.max(received, total ?? 0), IMAGE_LIMIT_MB);
            hasBegun = received > 0;
            job.onProgress(received, total);
          },
        });
        attempt.limitSize(result.bytes, IMAGE_LIMIT_MB);
        return result;
      }),
    );
    const file = await arriving.catch((error: unknown) => {
      throw hasBegun && failedWith(error, 'unreachable') ? new Failure({ kind: 'cutOff' }) : error;
    });
    // Object storage often serves images as plain bytes.
    const isImage = /^image\/|octet-stream/i.test(file.contentType);
    if (file.status >= 500) throw new Failure({ kind: 'server', status: file.status });
    if (file.status !== 200 || !isImage) throw new Failure({ kind: 'notImage' });
    if (file.bytes < (file.expectedBytes || 1)) throw new Failure({ kind: 'cutOff' });
    return file.bytes;
  }

  return {
    get: async (path: string, params?: Params, options?: AttemptOptions) =>
      call('GET', apiTarget(baseUrl, path, params), options),
    addBookmark: (bookmark: { object_type: string; object_id: number; user: number }) =>
      call('POST', apiTarget(baseUrl, BOOKMARKS), {}, bookmark),
    removeBookmark: async (id: number) => call('DELETE', apiTarget(baseUrl, `${BOOKMARKS}/${id}`)),
    download,
    /** Whether this is the public half of its token, by which NetBox lists it. */
    hasKey: (key: string | undefined) => token.startsWith(`nbt_${key}.`),
    /** Cancels what is in flight, and refuses anything later. */
    close: attempts.close,
  };
}
