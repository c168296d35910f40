import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { kindOf } from '../../../netbox/kinds';
import type { Field, FieldGroup } from '../../../netbox/records/model';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { column, space } from '../../../shared/theme';
import { Panel, Section, Text } from '../../../shared/ui';
import { ValueView } from './ValueView';

const LABEL = { share: 0.35, leastWidth: 112 };
/** A value's margins and a link's chevron. */
const AROUND_VALUE = 52;
const CHARACTER_WIDTH = 8.7;
const MOST_LINES_BESIDE = 3;

/** How many characters fit on a line beside a label. */
function roomBesideLabel(windowWidth: number) {
  const panel = Math.min(windowWidth, column.maxWidth) - 2 * space.md;
  return (panel - Math.max(panel * LABEL.share, LABEL.leastWidth) - AROUND_VALUE) / CHARACTER_WIDTH;
}

function needsFullWidth({ value }: Field, room: number) {
  // What people read out, such as an address, should not break across lines, and nor should a word.
  const overflows = (text: string, mono?: boolean) =>
    text.length > room * (mono || !text.includes(' ') ? 1 : MOST_LINES_BESIDE);

  if (value.as === 'links') {
    return value.links.some(link => overflows(link.display, kindOf(link.type).mono));
  }
  if (value.as === 'moment') return false;
  return value.as === 'markdown' || overflows(value.text, value.as === 'text' && value.mono);
}

export const FieldsSection = memo(function FieldsSection({ title, fields }: FieldGroup) {
  const largeText = useLargeText();
  const room = roomBesideLabel(useSafeAreaFrame().width);
  return (
    <Section title={title}>
      <Panel>
        {fields.map((field, index) => {
          const stacked = largeText || needsFullWidth(field, room);
          return (
            <View key={index} style={!stacked && styles.row}>
              <Text tone="muted" style={[styles.label, stacked ? styles.above : styles.beside]}>
                {field.label}
              </Text>
              <View style={!stacked && styles.value}>
                <ValueView value={field.value} />
              </View>
            </View>
          );
        })}
      </Panel>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { paddingLeft: space.lg, paddingTop: space.md },
  beside: { width: `${LABEL.share * 100}%`, minWidth: LABEL.leastWidth, paddingBottom: space.md },
  above: { marginBottom: -space.sm },
  value: { flex: 1 },
});
