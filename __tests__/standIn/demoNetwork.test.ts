import { recordsOf } from '../../dev/netbox/dataset';
import { demoNetwork } from '../../dev/netbox/demo';
import { endpointOf, resolve } from '../../dev/netbox/links';

const data = demoNetwork();
const all = endpoint => recordsOf(data, endpoint);

const linksIn = json =>
  Object.values(json)
    .filter(value => value && typeof value === 'object')
    .flatMap(value => [...(value.url ? [value] : []), ...linksIn(value)]);

test('each step of the scale adds 120 devices, with names and addresses of their own', () => {
  const large = demoNetwork({ scale: 3 });
  const addresses = recordsOf(large, 'ipam/ip-addresses').map(
    one => `${one.vrf?.id} ${one.address}`,
  );

  expect(all('dcim/devices')).toHaveLength(120);
  expect(new Set(recordsOf(large, 'dcim/devices').map(device => device.name)).size).toBe(360);
  expect(new Set(addresses).size).toBe(addresses.length);
});

test('the same seed gives the same data, whatever happened to an earlier copy', () => {
  const first = demoNetwork({ seed: 5 });
  const before = JSON.stringify(first);
  for (const device of recordsOf(first, 'dcim/devices')) {
    device.tags.push('changed');
    device.status.label = device.site.name = device.config_context.note = 'changed';
  }

  // Compared as a boolean, since a diff of megabytes takes minutes to print.
  expect(JSON.stringify(demoNetwork({ seed: 5 })) === before).toBe(true);
  expect(JSON.stringify(data) === before).toBe(false);
});

test('every nested link leads to the record that it names', () => {
  const links = Object.values(data.endpoints)
    .flatMap(({ records }) => records.flatMap(linksIn))
    .filter(link => endpointOf(link) !== 'users/users');

  expect(links.length).toBeGreaterThan(1000);
  expect(links.filter(link => resolve(data, link)?.display !== link.display)).toEqual([]);
});

test.each([
  'interface',
  'console_port',
  'console_server_port',
  'power_port',
  'power_outlet',
  'front_port',
  'rear_port',
  'device_bay',
  'inventory_item',
])('a device’s %s_count is true', component => {
  const components = all(`dcim/${component.replaceAll('_', '-')}s`);
  const devices = all('dcim/devices');

  expect(devices.map(device => device[`${component}_count`])).toEqual(
    devices.map(({ id }) => components.filter(one => one.device.id === id).length),
  );
});

test('one device has a value in a custom field of each of the 13 types', () => {
  const core = all('dcim/devices').find(device => device.name === 'ber1-core-01');
  const filled = all('extras/custom-fields').filter(({ name }) => core.custom_fields[name] != null);

  expect(new Set(filled.map(field => field.type.value)).size).toBe(13);
});

test('each picture is a PNG of the size that its record states', () => {
  const pictures = all('extras/image-attachments');

  expect(pictures.filter(one => one.object_type === 'dcim.rack')).toHaveLength(3);
  for (const { image, image_width, image_height, image_size } of pictures) {
    const png = data.media(image.split('/media/')[1]);
    expect(png.toString('ascii', 1, 4)).toBe('PNG');
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([image_width, image_height]);
    expect(png).toHaveLength(image_size);
  }
});
