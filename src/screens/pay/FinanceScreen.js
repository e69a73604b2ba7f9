import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useResource } from '../../hooks/useResource';
import { getFinanceKind, getPresentKinds } from '../../lib/finance';
import { FinanceCard } from './FinanceCard';

export function FinanceScreen() {
  const { t } = useTranslation();
  const financeQuery = useResource('finance');
  const [chosenKind, setChosenKind] = useState(null);
  const items = financeQuery.data ?? [];
  const kinds = getPresentKinds(items);
  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];
  const options = kinds.map((value) => ({ value, label: t(`finance.groups.${value}`) }));

  return (
    <QueryList
      query={financeQuery}
      header={options.length > 1 && <SegmentedControl options={options} value={kind} onChange={setChosenKind} />}
      sections={[
        {
          label: options.length === 1 && options[0].label,
          items: items.filter((item) => getFinanceKind(item) === kind),
        },
      ]}
      renderItem={(item) => <FinanceCard item={item} />}
      emptyState={<EmptyState icon="wallet-outline" title={t('finance.empty')} message={t('finance.emptyHelp')} />}
    />
  );
}
