import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Face } from '../../../../netbox/pictures/rack';
import { placeText } from '../../../../netbox/pictures/rackStretches';
import type { RecordLink } from '../../../../netbox/records/model';
import { dotted, spoken } from '../../../../shared/format';
import { makeStyles, space, typography } from '../../../../shared/theme';
import { Icon, Tappable, Text } from '../../../../shared/ui';
import { useLinks } from '../../../../workspace';
import { Faceplate } from './Faceplate';
import type { Slot } from './layout';
import { plate } from './plate';

/** A shorter gap is counted at a glance. */
const LEAST_LABELLED_GAP = 3;

interface PlacedProps {
  slot: Slot;
  label: string;
  children?: ReactNode;
}

function Inert({ slot, label, children }: PlacedProps) {
  return (
    <View role="img" aria-label={label} accessible style={[useStyles().placed, slot.drawn]}>
      {children}
    </View>
  );
}

function Opening({ slot, label, link, children }: PlacedProps & { link: RecordLink }) {
  const styles = useStyles();
  const { drawn, target = drawn } = slot;
  const paddingTop = drawn.top - target.top;
  const paddingBottom = target.height - drawn.height - paddingTop;
  return (
    <Tappable
      aria-label={label}
      feedback="fade"
      style={[styles.target, target, { paddingTop, paddingBottom }]}
      {...useLinks().toRecord(link)}
    >
      {children}
    </Tappable>
  );
}

interface SlotViewProps {
  slot: Slot;
  face: Face;
  isHighlighted: boolean;
}

/** One stretch of a face. Each has a label, so that a screen reader goes down the whole rack. */
export const SlotView = memo(function SlotView({ slot, face, isHighlighted }: SlotViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stretch } = slot;
  const place = placeText(stretch);

  switch (stretch.holds) {
    case 'device': {
      const { device, isFullDepth } = stretch;
      const mountedElsewhere =
        device.face && device.face !== face
          ? t(`pictures.rack.mountedAt.${device.face}`)
          : undefined;
      const label = spoken(
        device.display,
        place,
        device.statusLabel,
        device.subtitle,
        t(isFullDepth ? 'records.fullDepth' : 'records.halfDepth'),
        mountedElsewhere,
        stretch.isReserved && t('pictures.rack.reserved'),
        isHighlighted && t('pictures.rack.highlighted'),
      );
      return (
        <Opening slot={slot} label={label} link={device}>
          <Faceplate
            device={device}
            height={slot.drawn.height}
            isFullDepth={isFullDepth}
            mountedElsewhere={mountedElsewhere}
          />
        </Opening>
      );
    }
    case 'reservation': {
      const { link, description } = stretch.reservation;
      const words = dotted(t('pictures.rack.reserved'), description);
      return (
        <Opening slot={slot} label={spoken(words, place)} link={link}>
          <View style={[styles.filler, styles.reserved]}>
            <Text
              variant="label"
              numberOfLines={Math.ceil(stretch.units)}
              style={styles.reservedWords}
            >
              {words}
            </Text>
          </View>
        </Opening>
      );
    }
    case 'hidden':
      return (
        <Inert slot={slot} label={spoken(t('pictures.rack.hiddenInFull'), place)}>
          <View style={[styles.filler, styles.hidden]}>
            {stretch.units >= 1 && (
              <>
                <Icon name="lock" size={typography.label.lineHeight} />
                <Text variant="label" tone="muted">
                  {t('pictures.rack.hidden')}
                </Text>
              </>
            )}
          </View>
        </Inert>
      );
    case 'otherFace': {
      const name = stretch.device?.display ?? t('pictures.rack.someDevice');
      const words = t(`pictures.rack.behind.${face}`, { name });
      return (
        <Inert slot={slot} label={spoken(words, place)}>
          <View style={[styles.filler, styles.behind]}>
            <Text variant="label" tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {words}
            </Text>
          </View>
        </Inert>
      );
    }
    case 'nothing': {
      const words = t('pictures.rack.empty', { units: stretch.units });
      return (
        <Inert slot={slot} label={spoken(words, place)}>
          {stretch.units >= LEAST_LABELLED_GAP && (
            <Text variant="caption" tone="muted" style={styles.gap}>
              {words}
            </Text>
          )}
        </Inert>
      );
    }
  }
});

const across = { position: 'absolute', left: 0, right: 0 } as const;

const useStyles = makeStyles(theme => ({
  // A tap here belongs to the thin device whose target reaches over it.
  placed: { ...across, justifyContent: 'center', pointerEvents: 'none' },
  // The layout sets the height, so that a target never covers the device next to it.
  target: { ...across, minHeight: 0 },
  filler: {
    ...plate,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  reserved: {
    borderStyle: 'dashed',
    borderColor: theme.hues.yellow.ink,
    backgroundColor: theme.hues.yellow.wash,
  },
  reservedWords: { flexShrink: 1, textAlign: 'center', color: theme.hues.yellow.ink },
  hidden: { borderColor: theme.outline, backgroundColor: theme.hues.gray.wash },
  behind: { marginHorizontal: space.md, borderColor: theme.line, backgroundColor: theme.inset },
  gap: { alignSelf: 'center', paddingHorizontal: space.sm, backgroundColor: theme.page },
}));
