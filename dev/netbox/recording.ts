import { existsSync, readFileSync } from 'node:fs';
import { join, normalize } from 'node:path';
import type { Dataset, Item } from './dataset';

export interface RecordedEndpoint {
  object_type: string;
  brief_fields: string[];
  filters: string[];
}

export const readJson = (...path: string[]): unknown =>
  JSON.parse(readFileSync(join(...path), 'utf8'));

/** Reads a folder with `endpoints.json`, `records/<app>/<endpoint>.json` and `media/`. */
export function loadRecording(folder: string): Dataset {
  const listed = readJson(folder, 'endpoints.json') as Record<string, RecordedEndpoint>;
  const endpoints = Object.entries(listed).map(([path, endpoint]) => [
    path,
    {
      objectType: endpoint.object_type,
      briefFields: endpoint.brief_fields,
      records: readJson(folder, 'records', `${path}.json`) as Item[],
    },
  ]);
  return {
    endpoints: Object.fromEntries(endpoints),
    media(path) {
      const file = join(folder, 'media', normalize(`/${path}`));
      return existsSync(file) ? readFileSync(file) : undefined;
    },
  };
}
