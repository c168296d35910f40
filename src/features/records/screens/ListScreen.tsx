import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../../netbox/kinds';
import { typeLabel } from '../../../netbox/records/labels';
import { onlyCabled } from '../../../netbox/records/lists';
import { fullName } from '../../../netbox/records/model';
import { visibleText } from '../../../netbox/typedText';
import { numberText } from '../../../shared/format';
import { useSettled } from '../../../shared/hooks/useSettled';
import { column, mostTextScale, space } from '../../../shared/theme';
import { Hairline, Screen, SearchBox, Segments, Text } from '../../../shared/ui';
import { CachedLabel, type RouteProps } from '../../../workspace';
import { RecordList } from '../components/RecordList';

export function ListScreen({ route }: RouteProps<'List'>) {
  const { t } = useTranslation();
  const { type, of, title } = route.params;
  const [typed, setTyped] = useState(route.params.text ?? '');
  const [cabledOnly, setCabledOnly] = useState(false);
  const [count, setCount] = useState<number>();
  const text = useSettled(visibleText(typed));
  const query = cabledOnly ? onlyCabled(route.params) : route.params;
  const kind = kindOf(type);

  return (
    <Screen
      back
      title={title ?? typeLabel(type, 'many')}
      note={<CachedLabel />}
      accessory={
        count !== undefined && (
          <Text
            variant="strong"
            tone="muted"
            maxFontSizeMultiplier={mostTextScale.header}
            style={styles.count}
          >
            {numberText(count)}
          </Text>
        )
      }
    >
      <View style={styles.controls}>
        {of && (
          <Text variant="strong" numberOfLines={1} style={styles.owner}>
            {fullName(of)}
          </Text>
        )}
        {!kind.unsearchable && (
          <SearchBox label={t('records.filter')} value={typed} onChangeText={setTyped} />
        )}
        {kind.cabledFilter && (
          <Segments
            label={t('records.show')}
            options={[
              { value: false, label: t('records.all') },
              { value: true, label: t('records.cabledOnly') },
            ]}
            value={cabledOnly}
            onChange={setCabledOnly}
          />
        )}
      </View>
      <Hairline />
      <RecordList key={`${cabledOnly} ${text}`} query={query} text={text} onCount={setCount} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.md },
  controls: { ...column, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  owner: { paddingHorizontal: space.xs },
});
