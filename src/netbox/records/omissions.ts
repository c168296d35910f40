/** Never shown and never stored, at any depth of any record. */
const SECRET =
  /^(config_context|local_context_data|auth_key|auth_psk|preshared_key|secret|password|plaintext)$/;

/** Models whose payload is configuration or credentials. A custom field can link to them. */
const SECRET_FIELDS: Record<string, string[] | undefined> = {
  'extras/config-contexts': ['data'],
  'extras/webhooks': ['additional_headers'],
  'core/data-sources': ['parameters'],
};

/** A copy of a record's JSON with every secret removed. */
export function withoutSecrets(type: string, json: unknown): unknown {
  const isSecret = (key: string) => SECRET.test(key) || SECRET_FIELDS[type]?.includes(key);
  return JSON.parse(JSON.stringify(json, (key, value) => (isSecret(key) ? undefined : value)));
}

const OMITTED = [
  // The API's own bookkeeping.
  /^(id|url|display|display_url|_depth|_occupied)$/,
  // Counts leave out what a record has indirectly. Each relation shows its own, true count.
  /^(children|count_\w+)$/,
  /^(circuit|cluster|device|devicetype|interface|inventory_item|ipaddress|powerfeed|power_outlet|prefix|rack|site|virtual_disk|virtualmachine|vlan|vrf|\w+_(port|bay|template))_count$/,
  // The same as `primary_ip4` or `primary_ip6`, and as `mac_address`.
  /^(primary_ip|primary_mac_address)$/,
];

/** Whether a field is left out on purpose. `keys` are all the fields of its record. */
export function isOmitted(key: string, keys: string[]): boolean {
  // `scope_type` and `scope_id` only repeat what the link in `scope` says.
  const link = /^(.+)_(type|id)$/.exec(key)?.[1];
  return (link !== undefined && keys.includes(link)) || OMITTED.some(rule => rule.test(key));
}
