import { useTranslation } from 'react-i18next';

import { RadioGroup, RadioRow, SegmentedControl, Sheet } from '../../../shared/ui';
import { SORT_KEYS, SORT_ORDERS } from '../homeSort';

/** Each choice applies at once. Choosing a key closes the sheet, so the order comes first. */
export function HomeSortSheet({ sort, onClose }) {
  const { t } = useTranslation('scheme');

  function selectKey(key) {
    sort.setSort(key, sort.order);
    onClose();
  }

  return (
    <Sheet visible title={t('sort.title')} onClose={onClose}>
      <SegmentedControl
        label={t('sort.order')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.orders.${value}`) }))}
        value={sort.order}
        onChange={(order) => sort.setSort(sort.key, order)}
      />
      <RadioGroup aria-label={t('sort.title')}>
        {SORT_KEYS.map((key) => (
          <RadioRow
            key={key}
            label={t(`sort.keys.${key}`, { context: sort.order })}
            checked={key === sort.key}
            onPress={() => selectKey(key)}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}
