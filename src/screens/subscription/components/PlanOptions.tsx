import {monthsInYear} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionRow, Pill, RowGroup} from '../../../components/ui';
import {LOCALES, useLanguage} from '../../../i18n';
import type {PaidPlan, PriceList} from '../../../types';

const PLANS: PaidPlan[] = ['monthly', 'yearly'];

interface Props {
  prices: PriceList;
  selectedPlan: PaidPlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanOptions({
  prices,
  selectedPlan,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const priceFormat = new Intl.NumberFormat(LOCALES[useLanguage()], {
    style: 'currency',
    currency: prices.currency,
  });
  const yearlySavings = prices.monthly * monthsInYear - prices.yearly;

  return (
    <RowGroup role="radiogroup" aria-label={t('subscription.plans.title')}>
      {PLANS.map(plan => (
        <OptionRow
          key={plan}
          title={t(`subscription.plans.${plan}.name`)}
          subtitle={t(`subscription.plans.${plan}.price`, {
            price: priceFormat.format(prices[plan]),
          })}
          badge={
            plan === 'yearly' &&
            yearlySavings >= 1 && (
              <Pill
                tone="green"
                label={t('subscription.plans.savings', {
                  amount: priceFormat.format(yearlySavings),
                })}
              />
            )
          }
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </RowGroup>
  );
}
