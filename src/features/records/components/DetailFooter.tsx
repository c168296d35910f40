import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pathOf, type RecordDetail } from '../../../netbox/records/model';
import { momentText } from '../../../shared/format';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import { space } from '../../../shared/theme';
import { Button, ColorChip, Panel, Section, Text } from '../../../shared/ui';
import { useWorkspace } from '../../../workspace';

export function DetailFooter({ record }: { record: RecordDetail }) {
  const { t } = useTranslation();
  const { baseUrl } = useWorkspace();
  const openUrl = useOpenUrl();
  const dates = (['lastUpdated', 'created'] as const).flatMap(event => {
    const moment = record[event];
    return moment ? t(`records.${event}`, { time: momentText(moment) }) : [];
  });
  return (
    <>
      {record.tags.length > 0 && (
        <Section title={t('records.tags')}>
          <Panel padded style={styles.tags}>
            {record.tags.map(({ name, color }) => (
              <ColorChip key={name} label={name} color={color} />
            ))}
          </Panel>
        </Section>
      )}
      <View style={styles.end}>
        <Button
          variant="secondary"
          icon="open_in_new"
          label={t('records.openInNetBox')}
          onPress={() => openUrl(`${baseUrl}/${pathOf(record)}/`)}
        />
        <Text variant="caption" tone="muted" style={styles.dates}>
          {dates.join('\n')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  end: { gap: space.md, paddingTop: space.xl },
  dates: { textAlign: 'center' },
});
