import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, Text } from '../../../shared/ui';

export const LEGAL_TEXTS = ['terms', 'privacy', 'licences'] as const;
export type LegalText = (typeof LEGAL_TEXTS)[number];

export function LegalSheet({ text, onClose }: { text: LegalText; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`legal.${text}.title`)} onClose={onClose}>
      {t(`legal.${text}.parts`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading}>
          <Text variant="strong" role="heading">
            {heading}
          </Text>
          <Text tone="muted">{body}</Text>
        </View>
      ))}
    </Sheet>
  );
}
