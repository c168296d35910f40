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
  /^(aggregate|asn|circuit|cluster|contact|device|interface|ipaddress|prefix|rack|site|tenant|vlan|vrf)_count$/,
  /^(module|(device|module)type|inventory_?item|power(feed|_outlet)|virtual_?(disk|machine)|\w+_(port|bay|template))_count$/,
  // A port's Path row says these two in words.
  /^(mark_connected|connected_endpoints_reachable)$/,
  // The same as `primary_ip4` or `primary_ip6`, and as `mac_address`.
  /^(primary_ip|primary_mac_address)$/,
];

/** Whether a field is left out on purpose. `keys` are all the fields of its record. */
export function isOmitted(key: string, keys: string[]): boolean {
  // `scope_type` and `scope_id` only repeat what the link in `scope` says.
  const link = /^(.+)_(type|id)$/.exec(key)?.[1];
  return (link !== undefined && keys.includes(link)) || OMITTED.some(rule => rule.test(key));
}
