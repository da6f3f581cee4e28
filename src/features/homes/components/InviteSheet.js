import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';

import { spacing, useIsWide } from '../../../shared/theme';
import {
  Banner,
  Button,
  SegmentedControl,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../../shared/ui';
import { useRevokeTenant } from '../hooks';
import { useInvitationForm } from '../useInvitationForm';
import { HistoryChoice } from './HistoryChoice';

const LOCALE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

/**
 * While a tenant is active, the sheet asks to revoke them first and then shows the form. Both steps
 * render the same Sheet, because iOS cannot swap two sibling modals.
 */
export function InviteSheet({ home, onClose }) {
  const { t } = useTranslation('homes');
  const invitation = useInvitationForm(home, onClose);
  const revoke = useRevokeTenant(home);
  const { form } = invitation;
  const access = home.tenantAccess;

  if (access.status === 'active') {
    const buttons = (
      <>
        <Button
          variant="destructive"
          label={t('invite.revokeFirst.confirm')}
          loading={revoke.isLoading}
          onPress={revoke.run}
        />
        <Button variant="secondary" label={t('ui:cancel')} onPress={() => onClose()} />
      </>
    );

    return (
      <Sheet visible title={t('invite.revokeFirst.title')} onClose={onClose} footer={buttons}>
        <Text color="textOnTrack">{t('invite.revokeFirst.message', { email: access.email })}</Text>
        {revoke.errorMessage ? <Banner tone="danger" message={revoke.errorMessage} /> : null}
      </Sheet>
    );
  }

  const footer = (
    <>
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      <Button
        icon={PaperPlaneTiltIcon}
        label={t('invite.send')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(access.email ? 'access.inviteAgain' : 'access.invite')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <InvitationFields invitation={invitation} access={access} />
    </Sheet>
  );
}

function InvitationFields({ invitation: { form, defaultDate, keepsDate }, access }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();

  return (
    <>
      <TextField
        // On a phone, the keyboard would hide the question below.
        autoFocus={isWide}
        label={t('invite.email')}
        hint={t(access.status === 'invited' ? 'invite.replacesHint' : 'invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('email')}
      />
      {keepsDate ? null : (
        <HistoryChoice
          form={form}
          defaultDate={defaultDate}
          earliestDate={access.earliestHistoryFrom}
        />
      )}
      <Stack gap={spacing.xs}>
        <Text variant="label">{t('invite.language')}</Text>
        <SegmentedControl
          label={t('invite.language')}
          options={LOCALE_OPTIONS}
          value={form.values.locale}
          onChange={(locale) => form.setValue('locale', locale)}
        />
      </Stack>
    </>
  );
}
