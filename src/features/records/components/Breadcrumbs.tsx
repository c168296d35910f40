import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { hierarchy } from '../../../netbox/records/hierarchy';
import { pathOf, type Placement } from '../../../netbox/records/model';
import { dotted } from '../../../shared/format';
import { radius, space } from '../../../shared/theme';
import { Placeholder, Tappable, Text } from '../../../shared/ui';
import { PartFailure, useLinks, useResource } from '../../../workspace';

/** The chain above a record. The parents that the record itself names show at once. */
export function Breadcrumbs({ placement }: { placement: Placement }) {
  const { t } = useTranslation();
  const { toRecord } = useLinks();
  const chain = useResource(hierarchy(placement));
  const links = chain.value ?? placement.parents;
  const failure = chain.value || failedWith(chain.failure, 'offline') ? null : chain.failure;
  const loading = !chain.value && !chain.failure;
  return (
    <View role="group" aria-label={t('records.hierarchy')} aria-busy={loading}>
      <View style={styles.chain}>
        {loading && (
          <View style={styles.pending}>
            <Placeholder width={140} />
          </View>
        )}
        {links.map((link, index) => (
          <Tappable key={pathOf(link)} style={styles.crumb} {...toRecord(link)}>
            <Text variant="strongCaption" tone="accent" style={styles.name}>
              {dotted(link.display, link.place)}
            </Text>
            {index < links.length - 1 && (
              <Text tone="muted" aria-hidden>
                ›
              </Text>
            )}
          </Tappable>
        ))}
      </View>
      {failure && <PartFailure {...chain} failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: 'row', flexWrap: 'wrap' },
  // Each crumb is a full touch target. Those of neighbouring lines overlap a little.
  crumb: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    marginVertical: -6,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  name: { flexShrink: 1 },
  pending: { paddingVertical: 10, paddingHorizontal: space.xs },
});
