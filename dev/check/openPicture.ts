import { missingLooks, withLooks } from '../../src/netbox/pictures/cableLooks';
import { cablePaths, cablesOn } from '../../src/netbox/pictures/paths';
import { cableWarnings, endingText } from '../../src/netbox/pictures/pathStages';
import { linksIn } from '../../src/netbox/pictures/pathSteps';
import { addressFields, prefixUsage } from '../../src/netbox/pictures/prefix';
import { FACES, rackContents } from '../../src/netbox/pictures/rack';
import { placeText, stretchesOf } from '../../src/netbox/pictures/rackStretches';
import { countedTypes, rackUsage } from '../../src/netbox/pictures/rackUsage';
import type { Picture, RecordLink } from '../../src/netbox/records/model';
import type { Api } from '../../src/netbox/resource';
import { groupTexts } from './drawn';

/** Loads a rack, a prefix or a path as its section does, and gives the links and texts in it. */
export async function openPicture(api: Api, picture: Picture) {
  const links: RecordLink[] = [];
  const texts: (string | undefined)[] = [];
  if (picture.of === 'rack') {
    const rack = await api.read(rackContents(picture.rackId));
    const { percent } = rackUsage(rack, await api.read(countedTypes(rack)));
    links.push(...Object.values(rack.mounted), ...rack.unplaced);
    links.push(...(rack.reservations ?? []).map(reservation => reservation.link));
    texts.push(
      percent?.toString(),
      ...FACES.flatMap(face => stretchesOf(rack, face)).map(placeText),
    );
  } else if (picture.of === 'prefix') {
    const { percent } = await api.read(prefixUsage(picture));
    texts.push(percent?.toString(), ...groupTexts({ title: '', fields: addressFields(picture) }));
  } else {
    for (const bare of (await api.read(cablePaths(picture))).paths) {
      const looks = missingLooks(bare);
      const path = looks ? withLooks(bare, await api.read(looks)) : bare;
      links.push(...path.steps.flatMap(linksIn));
      texts.push(endingText(path), ...cableWarnings(path));
      texts.push(...cablesOn(path).map(cable => cable.look?.summary));
    }
  }
  return { links, texts: texts.flatMap(text => text ?? []) };
}
