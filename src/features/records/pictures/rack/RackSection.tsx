import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rackContents, type RackContents } from '../../../../netbox/pictures/rack';
import { countedTypes, rackUsage } from '../../../../netbox/pictures/rackUsage';
import { space } from '../../../../shared/theme';
import { Hairline, Panel, Section } from '../../../../shared/ui';
import { PartFailure, UnloadedSection, useResource } from '../../../../workspace';
import { useReveal } from '../../components/GrowingPage';
import { RecordRow } from '../../components/RecordRow';
import { Gauge, GaugePlaceholder } from '../Gauge';
import { LongPanel } from '../LongPanel';
import { Elevation, ElevationPlaceholder } from './Elevation';
import { Spotlight } from './Spotlight';

const INSIDE_ROW = { top: space.xs, right: space.xs, bottom: space.xs, left: space.xs };

function SpaceUsed({ rack }: { rack: RackContents }) {
  const { t } = useTranslation();
  const { value: counted, failure, ...remedy } = useResource(countedTypes(rack));
  if (!counted)
    return failure ? <PartFailure failure={failure} {...remedy} /> : <GaugePlaceholder />;

  const usage = rackUsage(rack, counted);
  const amounts = { units: usage.units, height: rack.halves.length / 2 };
  const isKnown = usage.percent !== null;
  return (
    <Gauge
      label={t('pictures.rack.spaceUsed')}
      percent={usage.percent}
      amounts={t(isKnown ? 'pictures.rack.used' : 'pictures.rack.occupied', amounts)}
      note={isKnown ? undefined : t(`pictures.rack.unreadable.${usage.unreadable}`)}
    />
  );
}

/** Scrolls to a view the first time only: after that, the page is the user's to move. */
function useRevealOnce() {
  const reveal = useReveal();
  const isDone = useRef(false);
  return (view: View) => {
    if (!isDone.current) reveal(view, 0);
    isDone.current = true;
  };
}

interface RackSectionProps {
  rackId: number;
  units: number;
  highlight: number | undefined;
}

export function RackSection({ rackId, units, highlight }: RackSectionProps) {
  const { t } = useTranslation();
  const reading = useResource(rackContents(rackId));
  const reveal = useRevealOnce();
  const rack = reading.value;
  const title = t('pictures.rack.title');

  if (!rack) {
    const placeholder = (
      <>
        <GaugePlaceholder />
        <Hairline />
        <ElevationPlaceholder units={units} />
      </>
    );
    return <UnloadedSection title={title} reading={reading} placeholder={placeholder} />;
  }

  // The highlighted one goes first, so that it is never behind "Show more".
  const unplaced = [
    ...rack.unplaced.filter(device => device.id === highlight),
    ...rack.unplaced.filter(device => device.id !== highlight),
  ];
  return (
    <>
      <Section title={title}>
        <Panel>
          <SpaceUsed rack={rack} />
          <Elevation rack={rack} highlight={highlight} onHighlightPlaced={reveal} />
        </Panel>
      </Section>
      {unplaced.length > 0 && (
        <Section title={t('pictures.rack.unplaced')} count={unplaced.length}>
          <LongPanel
            items={unplaced}
            rowFor={device => (
              <View key={device.id}>
                <RecordRow record={device} />
                {device.id === highlight && <Spotlight frame={INSIDE_ROW} onPlaced={reveal} />}
              </View>
            )}
          />
        </Section>
      )}
    </>
  );
}
