import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, TextField } from '../../../shared/ui';
import { useGroupNameForm } from '../hooks';

/** `onSave(name)` returns a promise, which rejects with an API error. */
export function GroupNameSheet({ title, submitLabel, initialName = '', onSave, onClose }) {
  const { t } = useTranslation('groups');
  const form = useGroupNameForm(initialName, onSave);

  return (
    <Sheet
      visible
      title={title}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />}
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
