import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../../netbox/kinds';
import type { Field, FieldGroup } from '../../../netbox/records/model';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { space } from '../../../shared/theme';
import { Panel, Section, Text } from '../../../shared/ui';
import { ValueView } from './ValueView';

/** In characters. What people read out, such as an address, should not break across lines. */
const ROOM_BESIDE_LABEL = { text: 60, mono: 21 };

const overflows = (text: string, mono?: boolean) =>
  text.length > ROOM_BESIDE_LABEL[mono ? 'mono' : 'text'];

function needsFullWidth({ value }: Field) {
  if (value.as === 'links') {
    return value.links.some(link => overflows(link.display, kindOf(link.type).mono));
  }
  if (value.as === 'moment') return false;
  return value.as === 'markdown' || overflows(value.text, value.as === 'text' && value.mono);
}

export const FieldsSection = memo(function FieldsSection({ title, fields }: FieldGroup) {
  const largeText = useLargeText();
  return (
    <Section title={title}>
      <Panel>
        {fields.map((field, index) => {
          const stacked = largeText || needsFullWidth(field);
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
  beside: { width: '35%', minWidth: 112, paddingBottom: space.md },
  above: { marginBottom: -space.sm },
  value: { flex: 1 },
});
