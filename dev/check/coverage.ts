import { isDeepStrictEqual } from 'node:util';
import { kindOf, MAIN_KINDS } from '../../src/netbox/kinds';
import { customFieldDefinitions, customFieldGroups } from '../../src/netbox/records/customFields';
import { parseDetail } from '../../src/netbox/records/detail';
import { isOmitted, withoutSecrets } from '../../src/netbox/records/omissions';
import type { Api } from '../../src/netbox/resource';
import { at, type Dataset } from '../netbox/dataset';
import { recordsByPath } from './browse';
import { detailTexts } from './drawn';
import { check } from './result';

/** Judged here and not by the app, which could take `0` or `false` for nothing. */
const filledKeys = (json: unknown) =>
  Object.keys(json ?? {}).filter(
    key => !/^(null|""|\[\]|\{\})$/.test(JSON.stringify(at(json, key))),
  );

/** A field counts as shown where the detail reads differently without it. */
export async function checkCoverage(api: Api, data: Dataset) {
  const definitions = await api.read(customFieldDefinitions);
  const records = recordsByPath(data, ...MAIN_KINDS.map(kind => kind.type));
  const name = 'records of the ten types show every filled field, or omit it on purpose';

  return check(name, records, ({ type, id, json }) => {
    const kind = kindOf(type);
    const detail = parseDetail(kind, id, json);
    const shown = detailTexts(detail);
    const textsWithout = (key: string) =>
      detailTexts(parseDetail(kind, id, { ...json, [key]: undefined }));
    const isRepeat = (key: string) =>
      [json[key]].flat().every(one => shown.includes((at(one, 'display') ?? one) as string));

    const lost = filledKeys(withoutSecrets(type, json))
      .filter(key => key !== 'custom_fields')
      .filter(key => !kind.omit?.includes(key) && !isOmitted(key, Object.keys(json)))
      .filter(key => isDeepStrictEqual(textsWithout(key), shown) && !isRepeat(key));
    const lostCustom = filledKeys(json.custom_fields).filter(key => {
      const alone = customFieldGroups({ [key]: detail.customFields[key] }, definitions);
      const isHidden = definitions?.find(definition => definition.name === key)?.hidden;
      return !isHidden && !alone[0]?.fields.length;
    });
    return [...lost, ...lostCustom].map(key => `${key} is not shown`);
  });
}
