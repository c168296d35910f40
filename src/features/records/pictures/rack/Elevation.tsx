import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FACES, type Face, type RackContents } from '../../../../netbox/pictures/rack';
import { space, TOUCH_TARGET } from '../../../../shared/theme';
import { Placeholder, Segments, Text } from '../../../../shared/ui';
import { Cabinet } from './Cabinet';
import { layOut, LEAST_UNIT_HEIGHT, ROOF, type Band } from './layout';
import { SlotView } from './SlotView';
import { RING, Spotlight } from './Spotlight';

const BOTH_FACES_WIDTH = 600;

/** The ring stands clear of a device's sides, and close to its edges to spare a neighbour's name. */
const around = ({ top, height }: Band) => ({
  top: top - RING / 2,
  height: height + RING,
  left: -2 * RING,
  right: -2 * RING,
});

interface ElevationProps {
  rack: RackContents;
  highlight: number | undefined;
  onHighlightPlaced(view: View): void;
}

/** A rack to scale: one face and the switch to the other, or both where there is room. */
export function Elevation({ rack, highlight, onHighlightPlaced }: ElevationProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => layOut(rack, fontScale), [rack, fontScale]);
  const [isWide, setWide] = useState(false);
  const [chosen, setChosen] = useState<Face>();
  const sought = highlight === undefined ? undefined : rack.mounted[highlight];
  const shown = chosen ?? sought?.face ?? 'front';

  function cabinet(face: Face) {
    const slots = layout[face];
    const lit = slots.find(
      ({ stretch }) => stretch.holds === 'device' && stretch.device === sought,
    );
    return (
      <Cabinet
        rack={rack}
        unitHeight={layout.unitHeight}
        lit={lit?.stretch.positions}
        label={t(`pictures.rack.elevations.${face}`)}
      >
        {slots.map(slot => (
          <SlotView
            key={slot.stretch.offset}
            slot={slot}
            face={face}
            isHighlighted={slot === lit}
          />
        ))}
        {lit && <Spotlight frame={around(lit.drawn)} onPlaced={onHighlightPlaced} />}
      </Cabinet>
    );
  }

  return (
    <View
      style={[styles.elevation, isWide && styles.sideBySide]}
      onLayout={event => setWide(event.nativeEvent.layout.width >= BOTH_FACES_WIDTH * fontScale)}
    >
      {isWide ? (
        FACES.map(face => (
          <View key={face} style={styles.face}>
            <Text variant="strong" style={styles.faceName}>
              {t(`pictures.rack.faces.${face}`)}
            </Text>
            {cabinet(face)}
          </View>
        ))
      ) : (
        <>
          <Segments
            label={t('pictures.rack.face')}
            options={FACES.map(value => ({ value, label: t(`pictures.rack.faces.${value}`) }))}
            value={shown}
            onChange={setChosen}
          />
          {cabinet(shown)}
        </>
      )}
    </View>
  );
}

export function ElevationPlaceholder({ units }: { units: number }) {
  return (
    <View style={styles.elevation}>
      <Placeholder width="100%" height={TOUCH_TARGET} />
      <Placeholder width="100%" height={units * LEAST_UNIT_HEIGHT + 2 * ROOF} />
    </View>
  );
}

const styles = StyleSheet.create({
  elevation: { gap: space.md, padding: space.md },
  sideBySide: { flexDirection: 'row' },
  face: { flex: 1, gap: space.sm },
  faceName: { textAlign: 'center' },
});
