import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../../shared/theme';
import { Icon, Logo, Text } from '../../../shared/ui';

const POINTS = [
  ['find', 'search'],
  ['private', 'shield'],
  ['needs', 'dns'],
] as const;

export function Masthead() {
  const { t } = useTranslation();
  return (
    <View style={styles.masthead}>
      <Logo size={56} />
      <View style={styles.words}>
        <Text variant="title" role="heading">
          {t('common.appName')}
        </Text>
        <Text tone="muted">{t('access.tagline')}</Text>
      </View>
    </View>
  );
}

/** What the app does and what it needs, said before anyone pays. */
export function Pitch() {
  const { t } = useTranslation();
  const { accent } = useTheme();
  return POINTS.map(([point, icon]) => (
    <View key={point} style={styles.point}>
      <Icon name={icon} color={accent} />
      <Text variant={point === 'needs' ? 'strong' : 'body'} style={styles.words}>
        {t(`access.points.${point}`)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginBottom: space.sm },
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
