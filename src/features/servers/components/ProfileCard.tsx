import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, momentText } from '../../../shared/format';
import { useServices } from '../../../shared/services';
import { space } from '../../../shared/theme';
import { Button, Chip, Panel, Text } from '../../../shared/ui';
import type { ServerProfile } from '../profiles';
import { tokenExpiry } from '../tokenExpiry';

interface ProfileCardProps {
  profile: ServerProfile;
  onSwitch(): void;
  onEdit(): void;
  onDelete(): void;
}

export function ProfileCard({ profile, onSwitch, onEdit, onDelete }: ProfileCardProps) {
  const { t } = useTranslation();
  const expiry = tokenExpiry(profile, useServices().clock.now());
  const { name, baseUrl, serverVersion, username, tokenTerms, lastConnectedAt, isActive } = profile;
  const facts = [
    t('servers.connectedAs', { version: serverVersion, username }),
    tokenTerms &&
      dotted(
        t(tokenTerms.mayWrite ? 'servers.mayWrite' : 'servers.readOnly'),
        !expiry && t('servers.noExpiry'),
      ),
    expiry && !expiry.isNear && expiry.text,
    t('servers.lastConnected', { time: momentText(lastConnectedAt) }),
  ];
  return (
    <Panel padded role="group" aria-label={name}>
      <View style={styles.about}>
        <View style={styles.top}>
          <Text variant="heading" role="heading" style={styles.name}>
            {name}
          </Text>
          {isActive && <Chip label={t('servers.active')} hue="green" />}
        </View>
        <Text variant="mono">{baseUrl}</Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join('\n')}
        </Text>
        {expiry?.isNear && (
          <View style={styles.top}>
            <Chip label={expiry.text} hue="yellow" />
          </View>
        )}
      </View>
      <View style={styles.actions}>
        {!isActive && (
          <Button label={t('servers.switch')} onPress={onSwitch} style={styles.action} />
        )}
        <Button
          variant="secondary"
          label={t('common.edit')}
          onPress={onEdit}
          style={styles.action}
        />
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={onDelete}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  name: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
