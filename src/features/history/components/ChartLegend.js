import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AmountRow } from './AmountRow';

/** `onPress` is a shortcut for touch; keyboards and screen readers use the card's info button. */
export function ChartLegend({ rows, onPress }) {
  const { t } = useTranslation('history');

  return (
    <Pressable role="list" accessible={false} tabIndex={-1} onPress={onPress}>
      {rows.map(({ key, ...amount }) => (
        <AmountRow key={key} seriesKey={key} name={t(`series.${key}`)} {...amount} />
      ))}
    </Pressable>
  );
}
