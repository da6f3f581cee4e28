import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, TextField } from '../../../shared/ui';
import { useGroupNameForm } from '../hooks';

/** Renames `group`, or creates a group when it is undefined. */
export function GroupNameSheet({ group, onClose }) {
  const { t } = useTranslation('groups');
  const form = useGroupNameForm(group, onClose);
  const action = group ? 'rename' : 'create';

  return (
    <Sheet
      visible
      title={t(`${action}.title`)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <Button label={t(`${action}.submit`)} loading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <TextField
        autoFocus
        autoComplete="off"
        label={t('form.name')}
        hint={t('form.hint')}
        {...form.getFieldProps('name')}
      />
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
    </Sheet>
  );
}
