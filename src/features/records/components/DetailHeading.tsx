import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../../netbox/kinds';
import { typeLabel } from '../../../netbox/records/labels';
import type { RecordDetail, RecordLink } from '../../../netbox/records/model';
import { space } from '../../../shared/theme';
import { Placeholder, Tappable, Text } from '../../../shared/ui';
import { useCopy } from '../hooks/useCopy';
import { StatusChip } from './RecordRow';

/** Name, type and status. Until the record has come, the link that led to it gives the name. */
export function DetailHeading({ record }: { record: RecordLink | RecordDetail }) {
  const copy = useCopy();
  const detail = 'fields' in record ? record : undefined;
  return (
    <View style={styles.heading}>
      <Tappable feedback="fade" style={styles.name} {...copy.onTap(record.display)}>
        <Text variant={kindOf(record.type).mono ? 'monoTitle' : 'title'} role="heading">
          {record.display}
        </Text>
      </Tappable>
      <View style={styles.kind}>
        <Text tone="muted">{typeLabel(record.type, 'one')}</Text>
        {detail ? <StatusChip record={detail} /> : <Placeholder width={64} height={22} />}
      </View>
      {detail?.description && (
        <Text selectable style={styles.description}>
          {detail.description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.xs, paddingHorizontal: space.xs },
  name: { justifyContent: 'center', paddingVertical: space.xs },
  kind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  description: { paddingTop: space.sm },
});
