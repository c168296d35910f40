import { bookmarksOf } from '../../src/netbox/bookmarks';
import { failedWith } from '../../src/netbox/failure';
import { kindOf, MAIN_KINDS } from '../../src/netbox/kinds';
import { recordCount, onlyCabled } from '../../src/netbox/records/lists';
import { pathOf } from '../../src/netbox/records/model';
import type { ListQuery, RecordRef, RecordSummary } from '../../src/netbox/records/model';
import { byPath, openDetail, preview, scroll, type OpenDetail } from './browse';
import { linkTexts, rowTexts, slipsIn } from './drawn';
import { openPicture } from './openPicture';
import type { Phone } from './phone';
import { check, PassedOver, type Checks } from './result';

const PLAIN_TEXT = 'core';
/** One of each kind of text that some type looks up in its own way. */
const LOOKED_UP = [
  '0000.5e00.53a1',
  '00005e0053a1',
  '198.18.0.1',
  '198.18.0.0/24',
  '2001:0db8:000a:0010::1',
  '2001:db8::',
  '#130',
];

/** How much of a server is read. */
export interface Reach {
  types: string[];
  mostPages: number;
  /** The records of a type to open, given the rows of its list. */
  recordsOf(type: string, rows: RecordSummary[]): RecordRef[];
  /** Which of the links or images found to follow. */
  follow<Found extends RecordRef>(found: Found[]): Found[];
  /** Whether the token may be refused a list or a record. */
  isLimited: boolean;
}

/** Lists differ in form by their endpoint and the names of their filters. */
const formOf = ({ type, filter = {} }: ListQuery) => `${type} ${Object.keys(filter)}`.trim();

const isMain = ({ type }: RecordRef) => MAIN_KINDS.some(kind => kind.type === type);

/** Browses as a user would: from each list to its records, and on to all that those lead to. */
export async function* checkReading(phone: Phone, reach: Reach): Checks {
  const { api, workspace, serverWords } = phone;
  const lists = new Map<string, RecordSummary[]>();
  const opened = new Map<string, OpenDetail>();
  const links: RecordRef[] = [];

  const checkReadable = <Case extends { type: string }>(
    ...[name, cases, faultsOf]: Parameters<typeof check<Case>>
  ) =>
    check(name, cases, async (one, label) => {
      try {
        return await faultsOf(one, label);
      } catch (error) {
        // NetBox answers 404 for a record outside a permission's constraints.
        const isRefused = reach.isLimited && failedWith(error, 'forbidden', 'gone');
        throw isRefused ? new PassedOver(`${one.type}: refused to this token`) : error;
      }
    });

  function readRows(rows: RecordSummary[]) {
    links.push(...rows);
    const repeats = new Set(rows.map(row => row.url)).size < rows.length;
    return [repeats && 'shows a row twice', slipsIn(rows.flatMap(rowTexts), serverWords)];
  }

  async function readDetail(ref: RecordRef) {
    const screen = await openDetail(api, ref);
    opened.set(pathOf(ref), screen);
    links.push(...screen.links);
    return slipsIn(screen.texts, serverWords);
  }

  const types = reach.types.map(type => [type, { type }] as const);
  yield checkReadable('lists page, and no row reads undefined, null or NaN', types, async list => {
    const count = await api.read(recordCount(list.type));
    const rows = await scroll(api, list, reach.mostPages);
    lists.set(list.type, rows);
    const isShort = reach.mostPages === Infinity && rows.length !== count;
    return [isShort && `${rows.length} of ${count} rows arrive`, readRows(rows)];
  });

  const records = [...lists].flatMap(([type, rows]) => reach.recordsOf(type, rows));
  const listed = new Set([...lists.values()].flat().map(row => row.url));
  const readRecord = async (ref: RecordRef, path: string) => [
    !listed.has(`/api/${path}/`) && 'has no row',
    await readDetail(ref),
  ];
  const parse = 'give a row and a detail, with no such slip in any text';
  const others = records.filter(ref => !isMain(ref));
  yield check(`records of the ten types ${parse}`, byPath(records.filter(isMain)), readRecord);
  if (others.length > 0) yield check(`other records ${parse}`, byPath(others), readRecord);

  const relations = [...opened].flatMap(([path, { detail }]) =>
    detail.relations.map(relation => [`${path} ${relation.title}`, relation] as const),
  );
  const readable: ListQuery[] = MAIN_KINDS.filter(({ type }) => lists.has(type));
  yield checkReadable('relations open', relations, async relation => {
    const rows = await preview(api, relation);
    readable.push(relation);
    return readRows(rows);
  });

  const pictures = [...opened].flatMap(([path, { detail }]) =>
    detail.picture ? [[path, detail.picture] as const] : [],
  );
  yield check('rack, prefix and path pictures load', pictures, async picture => {
    const drawn = await openPicture(api, picture);
    links.push(...drawn.links);
    return slipsIn([...drawn.texts, ...drawn.links.flatMap(linkTexts)], serverWords);
  });

  const forms = readable
    .flatMap(list => (kindOf(list.type).cabledFilter ? [list, onlyCabled(list)] : list))
    .map(list => [formOf(list), list] as const);
  yield check('forms of list answer every kind of search', new Map(forms), async list => {
    const faults = [];
    const texts = [PLAIN_TEXT, ...LOOKED_UP.filter(text => kindOf(list.type).lookup?.(text))];
    for (const text of texts) faults.push(readRows(await preview(api, list, text)));
    return faults;
  });

  const user = [phone.identity.username, phone.identity.userId] as const;
  yield check('lists of bookmarks open', [user], async userId => {
    const bookmarks = await api.read(bookmarksOf(userId));
    links.push(...bookmarks.flatMap(({ link, isGone }) => (link && !isGone ? link : [])));
    const names = bookmarks.map(bookmark => bookmark.display);
    return slipsIn(names, serverWords);
  });

  const targets = byPath(reach.follow([...byPath(links).values()]));
  yield checkReadable('records that a link, crumb or row leads to open', targets, (ref, path) =>
    opened.has(path) ? undefined : readDetail(ref),
  );

  const images = [...opened.values()]
    .flatMap(screen => screen.images)
    .map(image => ({ ...image, type: 'extras/image-attachments' }));
  yield check('images download', byPath(reach.follow(images)), async ({ id, imageUrl: url }) => {
    const { signal } = new AbortController();
    await workspace.openImage({ url, name: String(id), signal, onProgress: () => undefined });
    return undefined;
  });
}
