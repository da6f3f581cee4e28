import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { RadioGroup, RadioRow } from '../../../shared/ui';
import { DateField } from '../../history/components/DateField';

/** Which readings the invited tenant may see. `earliestDate` is null until a tenant has left. */
export function HistoryChoice({ form, defaultDate, earliestDate }) {
  const { t } = useTranslation('homes');
  const { formatDate } = useFormat();
  const { history, historyFrom } = form.values;
  const undatedOption = earliestDate ? 'sameTenant' : 'always';

  return (
    <>
      <RadioGroup label={t('invite.history')} error={form.errors.history}>
        <RadioRow
          label={t(`invite.${undatedOption}.label`)}
          description={t(`invite.${undatedOption}.description`, { date: formatDate(defaultDate) })}
          checked={history === 'undated'}
          onPress={() => form.setValues({ history: 'undated', historyFrom: null })}
        />
        <RadioRow
          label={t('invite.movedIn.label')}
          description={t('invite.movedIn.description')}
          checked={history === 'movedIn'}
          onPress={() =>
            form.setValues({ history: 'movedIn', historyFrom: historyFrom ?? defaultDate })
          }
        />
      </RadioGroup>
      {history === 'movedIn' ? (
        <DateField
          label={t('invite.moveInDate')}
          value={historyFrom}
          minDate={earliestDate ?? undefined}
          error={form.errors.historyFrom}
          onChange={(date) => form.setValue('historyFrom', date)}
        />
      ) : null}
    </>
  );
}
