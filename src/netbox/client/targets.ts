import { URL, URLSearchParams } from 'react-native-url-polyfill';
import { Failure } from '../failure';
import type { Params } from '../resource';

/** An API call always goes to the profile's own URL, and its path cannot climb out of `/api/`. */
export function apiTarget(baseUrl: string, path: string, params: Params = {}): string {
  if (!/^[\w-]+(\/[\w-]+)*$/.test(path)) throw new Failure({ kind: 'gone' });
  const query = new URLSearchParams();
  for (const [name, values] of Object.entries(params)) {
    for (const value of [values].flat()) query.append(name, String(value));
  }
  return `${baseUrl}/api/${path}/${query.size > 0 ? `?${query}` : ''}`;
}

/** Where to fetch an image: the server's own from the profile's URL, any other over HTTPS. */
export function imageTarget(baseUrl: string, imageUrl: string): string {
  const base = new URL(baseUrl);
  const image = URL.parse(imageUrl, baseUrl);
  if (!image || !/^https?:$/.test(image.protocol)) throw new Failure({ kind: 'notImage' });

  const path = image.pathname + image.search;
  const own = image.host === base.host || image.origin === `http://${base.hostname}`;
  if (!own) return `https://${image.host}${path}`;
  const media = image.pathname.lastIndexOf('/media/');
  return media < 0 ? base.origin + path : baseUrl + path.slice(media);
}
