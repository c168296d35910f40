import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DATA_ORIGIN } from '../../dev/netbox/dataset';
import { visit } from './app';

export const all = (netbox, type) => netbox.data.endpoints[type].records;

/** The first record of a type that passes the test. */
export function one(netbox, type, test = () => true) {
  const record = all(netbox, type).find(test);
  if (!record) throw new Error(`The demo network has no such record in ${type}`);
  return record;
}

export function replaceAll(netbox, type, records) {
  netbox.data.endpoints[type].records = records;
}

/** Copies of a record, with ids of their own. */
export const copies = (record, count, change = () => ({})) =>
  Array.from({ length: count }, (_, index) => {
    const id = 100_000 + index;
    return { ...record, id, url: record.url.replace(/\d+\/$/, `${id}/`), ...change(index) };
  });

export const addressOf = record => record.url.replace(`${DATA_ORIGIN}/api`, '');

export const requestsTo = (netbox, pattern) =>
  netbox.requests.map(({ url }) => decodeURIComponent(url)).filter(url => pattern.test(url));

/** Scrolls the open detail until all of it is mounted. */
export async function scrollDetail() {
  const [name] = await screen.findAllByHintText('Copies the value');
  for (let turn = 0; turn < 20; turn++) {
    fireEvent.scroll(name, { nativeEvent: { contentOffset: { y: 1 } } });
  }
}

export async function openRecord(phone, record) {
  visit(phone, addressOf(record));
  await waitFor(async () => {
    await scrollDetail();
    screen.getByText('Open in NetBox');
  });
}

/** The part of the screen under a heading, once it has loaded. */
export async function section(title) {
  await waitFor(() =>
    expect(within(screen.getByLabelText(title)).queryAllByLabelText('Loading').length).toBe(0),
  );
  return within(screen.getByLabelText(title));
}

export const textsIn = scope => scope.getAllByText(/\S/).map(node => node.children.join(''));

export const gone = words => waitFor(() => expect(screen.queryAllByText(words).length).toBe(0));

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}
