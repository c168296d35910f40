import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { visibleText } from '../../../netbox/typedText';
import { useSettled } from '../../../shared/hooks/useSettled';
import { column, space } from '../../../shared/theme';
import { Notice, Page, Screen, SearchBox } from '../../../shared/ui';
import { CachedLabel, useWorkspace } from '../../../workspace';
import { Results } from '../components/Results';
import { matchesIn, typesToSearch } from '../searches';

const FEWEST_CHARACTERS = 2;

export function SearchScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [typed, setTyped] = useState('');
  const visible = visibleText(typed);
  const text = useSettled([...visible].length < FEWEST_CHARACTERS ? '' : visible, settled => {
    const [likeliest] = settled ? typesToSearch(settled, workspace) : [];
    if (likeliest) workspace.prefetch(matchesIn(likeliest, settled), 'now');
  });
  return (
    <Screen title={t('common.tabs.Search')} note={<CachedLabel />}>
      <View style={styles.box}>
        <SearchBox
          autoFocus
          label={t('common.tabs.Search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {text ? (
        <Results key={text} text={text} />
      ) : (
        <Page keyboardDismissMode="on-drag" fromTop>
          <Notice icon="search" {...t('search.prompt', { returnObjects: true })} />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm },
});
