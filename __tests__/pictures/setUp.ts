import { LOGINS } from '../../dev/netbox/logins';
import { connected } from '../support/app';
import { openRecord, section } from '../support/records';
import { workshop } from './workshop';

/** The app on a stand-in, a workshop for that stand-in, and the way to one section of a record. */
export async function setUp(login = 'field') {
  const { phone, netbox } = await connected({ token: LOGINS[login].token });
  async function open(record, title) {
    await openRecord(phone, record);
    return section(title);
  }
  return { phone, netbox, shop: workshop(netbox), open };
}

/** What a screen reader says of each button and image, in order. */
export const spokenIn = scope =>
  scope
    .getAllByRole(/^(button|img|image)$/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
