import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { unusualStatus, type StagedCable } from '../../../../netbox/pictures/pathStages';
import { typeLabel } from '../../../../netbox/records/labels';
import { isSameRecord, type RecordRef } from '../../../../netbox/records/model';
import { dotted, spoken } from '../../../../shared/format';
import { makeStyles, space } from '../../../../shared/theme';
import { Chip, Tappable, Text } from '../../../../shared/ui';
import { useLinks } from '../../../../workspace';
import { Strand, TRACK } from './Strand';

const PLUG = { width: 14, height: 7, radius: 3 };

interface CableRunProps {
  /** Several run side by side. None is a link that NetBox makes without a cable. */
  cables: StagedCable[];
  subject: RecordRef;
  /** Whether it is plugged straight into the stop above, and the one below. */
  plugs: { top: boolean; bottom: boolean };
}

/** The way from one stop to the next. */
export function CableRun({ cables, subject, plugs }: CableRunProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toRecord } = useLinks();
  if (cables.length === 0) {
    return (
      <View style={styles.noCable}>
        <Strand cable={undefined} shape="straight" />
      </View>
    );
  }
  return (
    <View>
      {cables.map(cable => {
        const { link, look, joins } = cable;
        const status = unusualStatus(cable);
        const facts = dotted(
          isSameRecord(link, subject) && t('pictures.path.thisCable'),
          look?.summary,
        );
        const kind = typeLabel(link.type, 'one');
        return (
          <Tappable
            key={link.id}
            aria-label={spoken(link.display, kind, status?.label, facts, joins)}
            feedback="fade"
            style={[styles.cable, !!joins && styles.bundled]}
            {...toRecord(link)}
          >
            <Strand cable={cable} shape={joins ? 'branch' : 'straight'} isBundled={!!joins} />
            <View style={styles.firstLine}>
              <Text variant="monoStrong" tone="accent" style={styles.label}>
                {link.display}
              </Text>
              {status && <Chip {...status} />}
            </View>
            <Text variant="caption" tone="muted">
              {facts || kind}
            </Text>
            {joins && <Text variant="caption">{joins}</Text>}
          </Tappable>
        );
      })}
      {plugs.top && <View style={[styles.plug, styles.upperPlug]} />}
      {plugs.bottom && <View style={[styles.plug, styles.lowerPlug]} />}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  noCable: { height: space.xl },
  cable: { paddingVertical: space.md, paddingLeft: TRACK },
  bundled: { paddingVertical: space.sm, paddingLeft: TRACK + space.sm },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { flexShrink: 1, maxWidth: '100%' },
  plug: {
    position: 'absolute',
    left: (TRACK - PLUG.width) / 2,
    width: PLUG.width,
    height: PLUG.height,
    backgroundColor: theme.muted,
    pointerEvents: 'none',
  },
  upperPlug: { top: 0, borderBottomLeftRadius: PLUG.radius, borderBottomRightRadius: PLUG.radius },
  lowerPlug: { bottom: 0, borderTopLeftRadius: PLUG.radius, borderTopRightRadius: PLUG.radius },
}));
