import { useTranslation } from 'react-i18next';

import { Banner, TextField } from '../../../shared/ui';

/** `form` comes from useGroupNameForm. */
export function GroupNameField({ form }) {
  const { t } = useTranslation('groups');

  return (
    <>
      <TextField
        autoFocus
        autoComplete="off"
        label={t('form.name')}
        hint={t('form.hint')}
        {...form.getFieldProps('name')}
      />
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
    </>
  );
}
