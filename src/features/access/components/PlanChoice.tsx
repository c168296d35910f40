import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRODUCT_IDS, type Product, type ProductId } from '../../../shared/services/billing';
import { makeStyles, space, useTheme } from '../../../shared/theme';
import { ColorChip, Icon, Panel, Tappable, Text } from '../../../shared/ui';
import { annualSaving, chargeText } from '../offer';

interface PlanChoiceProps {
  products: Product[];
  chosen: ProductId;
  onChoose(id: ProductId): void;
}

export function PlanChoice({ products, chosen, onChoose }: PlanChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const percent = annualSaving(products);
  return (
    <Panel role="radiogroup" aria-label={t('access.choose')}>
      {PRODUCT_IDS.map(id => {
        const product = products.find(candidate => candidate.id === id);
        if (!product) return <MissingPlan key={id} id={id} />;
        const checked = id === chosen;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(id)}
            style={[styles.plan, checked && styles.checked]}
          >
            <Icon
              name={checked ? 'radio_button_checked' : 'radio_button_unchecked'}
              color={checked ? theme.accent : theme.muted}
            />
            <View style={styles.words}>
              <View style={styles.firstLine}>
                <Text variant="heading">{t(`access.plans.${id}.name`)}</Text>
                {id === 'annual' && percent !== undefined && (
                  <ColorChip label={t('access.saving', { percent })} color={theme.accent} />
                )}
                <Text variant="heading" style={styles.price}>
                  {product.priceText}
                </Text>
              </View>
              <Text variant="caption" tone="muted">
                {chargeText(product)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </Panel>
  );
}

/** A plan that the store did not return keeps its place, and says so. */
function MissingPlan({ id }: { id: ProductId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.plan}>
      <Icon name="info" />
      <View style={styles.words}>
        <Text variant="heading" tone="muted">
          {t(`access.plans.${id}.name`)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('access.planMissing')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  checked: { backgroundColor: theme.accentWash },
  words: { flex: 1, gap: 2 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  price: { marginLeft: 'auto' },
}));
