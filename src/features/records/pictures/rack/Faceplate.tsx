import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RackDevice } from '../../../../netbox/pictures/rack';
import { dotted } from '../../../../shared/format';
import { useLargeText } from '../../../../shared/hooks/useLargeText';
import {
  groundFor,
  makeStyles,
  readableOn,
  space,
  typography,
  useTheme,
} from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { plate } from './plate';

const ONE_LINE = typography.strongCaption.lineHeight + space.xs;
const TWO_LINES = ONE_LINE + typography.label.lineHeight;

interface FaceplateProps {
  device: RackDevice;
  height: number;
  isFullDepth: boolean;
  /** Where it is mounted, if that is the other face. */
  mountedElsewhere: string | undefined;
}

/** A device in its role's colour. Its back is only edged in that colour. */
export function Faceplate({ device, height, isFullDepth, mountedElsewhere }: FaceplateProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const room = height / fontScale;
  const isLargeText = useLargeText();

  const fill = !mountedElsewhere && device.color ? groundFor(device.color) : null;
  const edge = device.color ?? theme.outline;
  const ink = { color: fill ? readableOn(fill) : theme.ink };
  const hue = theme.hues[device.statusHue];
  const depth = isFullDepth ? mountedElsewhere : t('records.halfDepth');
  const isThin = room < ONE_LINE;
  const isTall = room >= TWO_LINES;

  // Only a status that is news stands out, and with large text only that has room beside a name.
  const isNews = device.statusValue !== 'active';
  const isStatusBeside = !isLargeText || (!isTall && isNews);
  const isStatusBeneath = isLargeText && isTall;
  const badge = [styles.badge, { color: hue.ink, backgroundColor: hue.wash }];
  const status = device.statusLabel && (
    <Text
      variant="label"
      numberOfLines={1}
      style={[
        isStatusBeneath ? styles.beneath : styles.beside,
        isNews ? badge : [styles.quiet, ink],
        isThin && styles.thin,
      ]}
    >
      {device.statusLabel}
    </Text>
  );
  const nameType = isThin ? 'label' : 'strongCaption';

  return (
    <View
      style={[
        styles.plate,
        fill ? { backgroundColor: fill } : [styles.edged, { borderColor: edge }],
      ]}
    >
      <View style={styles.line}>
        <View style={[styles.title, { height: typography[nameType].lineHeight * fontScale }]}>
          <Text
            variant={nameType}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={[styles.name, ink]}
          >
            {device.display}
          </Text>
          {depth && !isTall && (
            <Text variant="label" style={[styles.quiet, ink]}>
              {depth}
            </Text>
          )}
        </View>
        {isStatusBeside && status}
      </View>
      {isStatusBeneath && status}
      {isTall && !isStatusBeneath && (
        <Text variant="label" numberOfLines={1} style={[styles.quiet, ink]}>
          {dotted(device.subtitle, depth)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  // The faint edge keeps a white or a black role apart from the bay.
  plate: { ...plate, justifyContent: 'center', borderColor: `${theme.ink}33` },
  edged: { borderLeftWidth: space.xs, backgroundColor: theme.panel },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // One line high: a depth that does not fit beside the name wraps out of sight, whole.
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    overflow: 'hidden',
  },
  name: { maxWidth: '100%' },
  quiet: { fontFamily: typography.caption.fontFamily },
  beside: { flexShrink: 0, maxWidth: '55%' },
  beneath: { alignSelf: 'flex-start', maxWidth: '100%' },
  badge: { overflow: 'hidden', paddingHorizontal: space.xs, borderRadius: plate.borderRadius },
  thin: { lineHeight: typography.label.fontSize + 1 },
}));
