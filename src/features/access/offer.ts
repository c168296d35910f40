import { t } from '../../i18n';
import type { Period, Product } from '../../shared/services/billing';

const periodText = ({ count, unit }: Period) => t(`access.periods.${unit}`, { count });

/** What a year costs less on the annual plan, in whole percent and never rounded up. */
export function annualSaving(products: Product[]): number | undefined {
  const priceOf = (id: Product['id']) => products.find(product => product.id === id)?.price;
  const [monthly, annual] = [priceOf('monthly'), priceOf('annual')];
  if (!monthly || !annual) return undefined;
  const percent = Math.floor(Number((100 - (100 * annual) / (12 * monthly)).toFixed(6)));
  return percent > 0 ? percent : undefined;
}

/** What is charged and when, with the trial where there is one. */
export function chargeText({ id, priceText, trial }: Product): string {
  const charge = t(`access.plans.${id}.charge`, { price: priceText });
  return trial ? t('access.trial', { length: periodText(trial), charge }) : charge;
}
