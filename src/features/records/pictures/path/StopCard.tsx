import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { kindOf } from '../../../../netbox/kinds';
import type { Stop } from '../../../../netbox/pictures/pathStages';
import { typeLabel } from '../../../../netbox/records/labels';
import { isSameRecord, pathOf, type RecordRef } from '../../../../netbox/records/model';
import { dotted, spoken } from '../../../../shared/format';
import { makeStyles, radius, space } from '../../../../shared/theme';
import { Icon, Tappable, Text, type IconName } from '../../../../shared/ui';
import { useLinks } from '../../../../workspace';
import { TRACK } from './Strand';

const ICON = 20;
const EDGE = 1;
const PANEL_PORTS = ['dcim/front-ports', 'dcim/rear-ports'];

function iconFor([{ link, owner }]: Stop): IconName {
  if (PANEL_PORTS.includes(link.type)) return 'settings_ethernet';
  if (['dcim/power-outlets', 'dcim/power-feeds'].includes(link.type)) return 'power';
  return kindOf((owner ?? link).type).icon ?? 'public';
}

/** A device or a circuit, beside the ports on it that the path passes. Long names stack. */
export function StopCard({ stop, subject }: { stop: Stop; subject: RecordRef }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toRecord } = useLinks();
  const [first] = stop;
  // A power feed or a provider network has no owner, and is the whole stop itself.
  const head = first.owner ?? first.link;
  const about = first.owner ? first.provider : typeLabel(head.type, 'one');
  return (
    <View style={styles.card}>
      <Tappable
        aria-label={spoken(head.display, typeLabel(head.type, 'one'), first.provider)}
        style={styles.head}
        {...toRecord(head)}
      >
        <Icon name={iconFor(stop)} size={ICON} />
        <View style={styles.words}>
          <Text variant="strong">{head.display}</Text>
          {about && (
            <Text variant="caption" tone="muted">
              {about}
            </Text>
          )}
        </View>
      </Tappable>
      {first.owner && (
        <View style={styles.ports}>
          {stop.map(({ link, name }) => {
            const isSubject = isSameRecord(link, subject);
            const kind = typeLabel(link.type, 'one');
            const here = isSubject && t('pictures.path.thisPort');
            const note = dotted(here, PANEL_PORTS.includes(link.type) && kind);
            return (
              <Tappable
                key={pathOf(link)}
                aria-label={spoken(name, kind, here)}
                style={[styles.port, isSubject && styles.subject]}
                {...toRecord(link)}
              >
                <Text variant="monoStrong" tone="accent">
                  {name}
                </Text>
                {note !== '' && (
                  <Text variant="caption" tone="muted">
                    {note}
                  </Text>
                )}
              </Tappable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  // Its ground shows through the gaps as the lines between cells, whichever way they wrap.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: EDGE,
    overflow: 'hidden',
    borderWidth: EDGE,
    borderColor: theme.line,
    borderRadius: radius.md,
    backgroundColor: theme.line,
  },
  head: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '54%',
    maxWidth: '100%',
    gap: (TRACK - ICON) / 2,
    paddingVertical: space.xs,
    paddingHorizontal: (TRACK - ICON) / 2 - EDGE,
    backgroundColor: theme.page,
  },
  words: { flexShrink: 1 },
  // It takes all the spare width, so that the cards of a path line up.
  ports: { flexGrow: 100, maxWidth: '100%', gap: EDGE },
  port: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: (TRACK - ICON) / 2,
    backgroundColor: theme.panel,
  },
  subject: { backgroundColor: theme.accentWash },
}));
