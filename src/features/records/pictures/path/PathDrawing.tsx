import { StyleSheet, View } from 'react-native';
import { missingLooks, withLooks } from '../../../../netbox/pictures/cableLooks';
import type { CablePath } from '../../../../netbox/pictures/paths';
import { cableWarnings, endingText, stagesOf } from '../../../../netbox/pictures/pathStages';
import type { Stage, Stop } from '../../../../netbox/pictures/pathStages';
import { pathOf, type RecordRef } from '../../../../netbox/records/model';
import { space, TOUCH_TARGET } from '../../../../shared/theme';
import { Loading, Placeholder } from '../../../../shared/ui';
import { PartFailure, useResources } from '../../../../workspace';
import { CableRun } from './CableRun';
import { PathNote } from './PathNote';
import { StopCard } from './StopCard';
import { Strand, TRACK } from './Strand';

const cablesIn = (stage: Stage | undefined) => (stage && 'cables' in stage ? stage.cables : []);

const isBreakout = (stage: Stage | undefined) =>
  stage !== undefined && 'stops' in stage && stage.stops.length > 1;

interface StopsProps {
  stops: Stop[];
  subject: RecordRef;
  above: Stage | undefined;
  below: Stage | undefined;
}

/** One stop, or the branches of a breakout hanging off their cable. */
function Stops({ stops, subject, above, below }: StopsProps) {
  const cables = cablesIn(above ?? below);
  function shapeAt(index: number) {
    if (index === 0 && !above) return 'firstBranch';
    return index === stops.length - 1 && !below ? 'lastBranch' : 'branch';
  }
  return stops.map((stop, index) => {
    const key = pathOf(stop[0].link);
    if (stops.length === 1) return <StopCard key={key} stop={stop} subject={subject} />;
    const cable = cables.find(({ link }) => link.id === stop[0].cableId) ?? cables[0];
    return (
      <View key={key} style={styles.branch}>
        <Strand cable={cable} shape={shapeAt(index)} isBundled={cables.length > 1} />
        <StopCard stop={stop} subject={subject} />
      </View>
    );
  });
}

/** A path from top to bottom. Cables that NetBox only named get their colours as those arrive. */
export function PathDrawing({ path: named, subject }: { path: CablePath; subject: RecordRef }) {
  const missing = missingLooks(named);
  const [looks] = useResources(missing ? [missing] : []);
  const path = withLooks(named, looks?.value ?? {});
  const stages = stagesOf(path);
  const ending = endingText(path);
  return (
    <View style={styles.drawing}>
      {stages.map((stage, index) => {
        const [above, below] = [stages[index - 1], stages[index + 1]];
        return 'stops' in stage ? (
          <Stops key={index} stops={stage.stops} subject={subject} above={above} below={below} />
        ) : (
          <CableRun
            key={index}
            cables={stage.cables}
            subject={subject}
            plugs={{ top: !isBreakout(above), bottom: !isBreakout(below) }}
          />
        );
      })}
      {ending && (
        <PathNote icon={path.ending === 'unreadable' ? 'lock' : 'link_off'} text={ending} />
      )}
      {cableWarnings(path).map((text, index) => (
        <PathNote key={index} icon="warning" text={text} />
      ))}
      {looks?.failure && !looks.value && <PartFailure {...looks} failure={looks.failure} />}
    </View>
  );
}

/** The shortest path there is: two stops and a cable. */
export function PathPlaceholder() {
  const stop = <Placeholder width="100%" height={TOUCH_TARGET + space.xs} />;
  return (
    <Loading style={styles.drawing}>
      {stop}
      <View style={styles.comingCable}>
        <Placeholder width="36%" height={space.lg} />
        <Placeholder width="56%" />
      </View>
      {stop}
    </Loading>
  );
}

const styles = StyleSheet.create({
  drawing: { padding: space.md },
  branch: { paddingVertical: space.xs, paddingLeft: TRACK },
  comingCable: { gap: space.sm + 2, paddingVertical: space.md, paddingLeft: TRACK },
});
