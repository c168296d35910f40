import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field, FieldGroup } from '../../../netbox/records/model';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { space } from '../../../shared/theme';
import { Panel, Section, Text } from '../../../shared/ui';
import { ValueView } from './ValueView';

const LONGEST_BESIDE_LABEL = 60;

const needsFullWidth = ({ value }: Field) =>
  value.as === 'markdown' || ('text' in value && value.text.length > LONGEST_BESIDE_LABEL);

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
  beside: { width: '35%', paddingBottom: space.md },
  above: { marginBottom: -space.sm },
  value: { flex: 1 },
});
