import type { Item } from '../../dataset';
import { slugOf } from '../draft';
import type { Cage } from '../sites/cage';
import { assetLabel, carrierPanel, switchPorts } from './closeUps';
import { MEDIA_URL } from './media';
import { entrance, floorPlan } from './premises';
import { rackFront, rackRear } from './rack';
import type { Picture } from './svg';

/** Attaches pictures to a cage's records, and returns them by their path under `/media/`. */
export function addPictures({ net, record: site, device, devices }: Cage, circuit: Item) {
  const pictures = new Map<string, Picture>();
  const attach = (parent: Item, name: string, description: string, picture: Picture) => {
    const table = net.tableOf(parent);
    const path = `image-attachments/${table?.singular}_${parent.id}_${slugOf(name)}.png`;
    pictures.set(path, picture);
    net.add('extras/image-attachments', {
      object_type: table?.objectType,
      object_id: parent.id,
      parent,
      name,
      description,
      image: MEDIA_URL + path,
      image_width: picture.width,
      image_height: picture.height,
    });
  };

  const core = device('core-01');
  const [rack, room] = [core.record.rack as Item, core.record.location as Item];
  const racked = devices.filter(({ record }) => record.rack === rack && record.position);
  attach(rack, 'Front view', 'From the cold aisle', rackFront(rack, racked));
  attach(rack, 'Rear cabling', 'Red leads go to busbar A, blue to B', rackRear(rack, racked));
  attach(rack, 'Tag on the door', '', assetLabel(rack));
  attach(site, 'Entrance', 'Reception is left of the loading bay', entrance(site));
  attach(room, 'Floor plan', '', floorPlan(room));
  attach(core.record, 'Uplink ports', 'Ethernet1 to Ethernet8', switchPorts(core));
  attach(circuit, 'Carrier panel', 'The A end', carrierPanel(circuit));
  return pictures;
}
