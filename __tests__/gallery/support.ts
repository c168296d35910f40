import { once } from 'node:events';
import { createServer } from 'node:https';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { localCertificate } from '../../dev/netbox/certificate';
import { connected, visit } from '../support/app';
import { attach } from './attachments';

const hosts = [];
afterEach(() => hosts.splice(0).forEach(host => host.close().closeAllConnections()));

/** Another HTTPS host on loopback. It leaves a request open unless `answer` or the test ends it. */
export async function newObjectStorage(answer = undefined) {
  const calls = [];
  const host = createServer(await localCertificate(), (request, response) => {
    calls.push({ request, response });
    answer?.(request, response);
  });
  hosts.push(host);
  await once(host.listen(0, '127.0.0.1'), 'listening');
  return {
    calls,
    url: `https://127.0.0.1:${host.address().port}`,
    /** Waits for a request, and begins its answer as an image of that many bytes. */
    async begin(bytes, call = 0) {
      await waitFor(() => expect(calls.length).toBeGreaterThan(call));
      const length = bytes && { 'Content-Length': bytes };
      return calls[call].response.writeHead(200, { 'Content-Type': 'image/png', ...length });
    },
  };
}

const layOut = (view, width, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });

export const layOutStrip = async () => layOut(await screen.findByLabelText('Images'), 390, 100);

/** Connects, and opens a rack that has these images. */
export async function rackWith(images, serverOptions = {}) {
  const { phone, netbox } = await connected(serverOptions);
  const attached = attach(netbox, typeof images === 'function' ? images(netbox) : images);
  visit(phone, attached.address);
  await layOutStrip();
  return { phone, netbox, ...attached };
}

const tileName = name => new RegExp(`^${name}, image`);

export const findTile = name => screen.findByRole('button', { name: tileName(name) });

export const findThumbnail = name =>
  waitFor(() => within(screen.getByLabelText(tileName(name))).getByTestId('thumbnail'));

/** Waits until a tile says why it has no picture. */
export const findFailedTile = (name, reason) =>
  screen.findByLabelText(new RegExp(`^${name}, image .* · ${reason}`));

export async function openViewer(name) {
  fireEvent.press(await findTile(name));
  layOut(await screen.findByTestId('viewer-frame'), 390, 700);
}

export const findPhoto = name => screen.findByRole('img', { name });

/** What the files on the phone hold, sorted. */
export const stored = phone => [...phone.imageFiles.files.values()].map(String).sort();
