import { ifReadable } from '../../src/netbox/failure';
import { kindOf } from '../../src/netbox/kinds';
import {
  customFieldDefinitions,
  customFieldGroups,
  definitionsFor,
} from '../../src/netbox/records/customFields';
import { recordComments, recordDetail } from '../../src/netbox/records/detail';
import { hierarchy } from '../../src/netbox/records/hierarchy';
import { imagesOf } from '../../src/netbox/records/images';
import { distinctRows, listPage, PAGE_ROWS, PREVIEW_ROWS } from '../../src/netbox/records/lists';
import type { ListPage } from '../../src/netbox/records/lists';
import { pathOf } from '../../src/netbox/records/model';
import type { ListQuery, RecordRef, RecordSummary } from '../../src/netbox/records/model';
import type { Api } from '../../src/netbox/resource';
import { recordsOf, type Dataset } from '../netbox/dataset';
import { detailTexts, groupTexts, linkTexts } from './drawn';

export const byPath = <Ref extends RecordRef>(refs: Ref[]) =>
  new Map(refs.map(ref => [pathOf(ref), ref]));

export const recordsByPath = (data: Dataset, ...types: string[]) =>
  byPath(types.flatMap(type => recordsOf(data, type).map(json => ({ type, id: json.id, json }))));

/** A list's rows, page by page as scrolling loads them. */
export async function scroll(api: Api, query: ListQuery, mostPages = Infinity) {
  const rows: RecordSummary[] = [];
  for (let offset: number | null = 0, pages = 0; offset !== null && pages < mostPages; pages++) {
    const page: ListPage = await api.read(listPage(query, { limit: PAGE_ROWS, offset }));
    rows.push(...page.rows);
    offset = page.nextOffset;
  }
  return distinctRows(rows);
}

/** The first rows, as a relation or a group of search results shows them. */
export const preview = async (api: Api, query: ListQuery, text?: string) =>
  (await api.read(listPage(query, { text, limit: PREVIEW_ROWS }))).rows;

export type OpenDetail = Awaited<ReturnType<typeof openDetail>>;

/** A record with its crumbs, custom fields and images, and the texts and links among them. */
export async function openDetail(api: Api, ref: RecordRef) {
  const detail = await api.read(recordDetail(ref));
  const comments = kindOf(ref.type).hasComments && (await api.read(recordComments(ref)));
  const crumbs = await api.read(hierarchy(detail));
  const own = definitionsFor(detail.customFields, await api.read(customFieldDefinitions));
  const definitions = await api.read(own);
  const custom = customFieldGroups(detail.customFields, definitions);
  const images = (kindOf(ref.type).hasImages && (await ifReadable(api.read(imagesOf(ref))))) || [];

  const values = [...detail.fields, ...custom].flatMap(group => group.fields);
  return {
    detail,
    images,
    links: [...crumbs, ...values.flatMap(({ value }) => (value.as === 'links' ? value.links : []))],
    texts: [
      ...detailTexts(detail),
      ...(comments ? [comments] : []),
      ...crumbs.flatMap(linkTexts),
      ...custom.flatMap(groupTexts),
      ...detail.relations.map(relation => relation.title),
      ...images.map(image => image.name),
    ],
  };
}
