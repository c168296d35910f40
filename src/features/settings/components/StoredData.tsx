import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Panel, Row, useToast } from '../../../shared/ui';
import { useWorkspace } from '../../../workspace';
import { useProfiles } from '../../servers';

/** The two ways to remove what the phone holds. Each asks first. */
export function StoredData() {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const profiles = useProfiles();
  const removals = {
    clearCache: () => workspace.clearCache().then(() => toast(t('settings.cacheCleared'))),
    deleteProfiles: profiles.removeAll,
  };
  const [asking, setAsking] = useState<keyof typeof removals>();
  return (
    <>
      <Panel>
        {(['clearCache', 'deleteProfiles'] as const).map(removal => (
          <Row
            key={removal}
            title={t(`settings.${removal}.confirmLabel`)}
            tone="danger"
            onPress={() => setAsking(removal)}
          />
        ))}
      </Panel>
      {asking && (
        <ConfirmSheet
          {...t(`settings.${asking}`, { returnObjects: true })}
          onConfirm={() => removals[asking]().catch(() => toast(t('settings.notRemoved')))}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
