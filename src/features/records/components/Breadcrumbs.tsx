import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { hierarchy } from '../../../netbox/records/hierarchy';
import { pathOf, type Placement } from '../../../netbox/records/model';
import { dotted } from '../../../shared/format';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../shared/theme';
import { Placeholder, Tappable, Text } from '../../../shared/ui';
import { PartFailure, useLinks, useResource } from '../../../workspace';

/** The chain above a record. The parents that the record itself names show at once. */
export function Breadcrumbs({ placement }: { placement: Placement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toRecord } = useLinks();
  const chain = useResource(hierarchy(placement));
  const links = chain.value ?? placement.parents;
  const failure = chain.value || failedWith(chain.failure, 'offline') ? null : chain.failure;
  const loading = !chain.value && !chain.failure;
  // What lies above a device fills a line at least, so its place is held.
  const isOnDevice = links[0]?.type === 'dcim/devices';
  return (
    <View role="group" aria-label={t('records.hierarchy')} aria-busy={loading}>
      <View style={(loading || links.length > 0) && styles.chain}>
        {loading && (
          <View style={[styles.pending, isOnDevice && styles.wholeLine]}>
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

const useStyles = makeStyles(theme => ({
  // Each line is a whole touch target high, like the rows of any other panel.
  chain: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.sm,
    paddingLeft: space.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    borderRadius: radius.lg,
    backgroundColor: theme.panel,
  },
  crumb: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  wholeLine: { width: '100%' },
  name: { flexShrink: 1 },
  pending: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
}));
