import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';
import { useToday } from '../../shared/time';
import { showToast, useForm } from '../../shared/ui';
import { validateEmail } from '../auth/validation';
import { useInviteTenantMutation } from './api';

export function useInvitationForm(home, onSent) {
  const { t, i18n } = useTranslation('homes');
  const { formatDate } = useFormat();
  const today = useToday();
  const [inviteTenant] = useInviteTenantMutation();

  const { status, email, earliestHistoryFrom } = home.tenantAccess;
  const invitedEmail = status === 'active' ? null : email;
  const isInvitedEmail = (text) => text.trim().toLowerCase() === invitedEmail?.toLowerCase();
  const isTooEarly = (date) => earliestHistoryFrom !== null && date < earliestHistoryFrom;
  const defaultDate = isTooEarly(today) ? earliestHistoryFrom : today;

  const validateDate = (date) => {
    if (!date) {
      return t('invite.invalidDate');
    }
    return isTooEarly(date) && t('invite.tooEarly', { date: formatDate(earliestHistoryFrom) });
  };

  // The server keeps the date of an address that is invited again, so the form does not ask.
  const hasMoveInDate = (values) => !isInvitedEmail(values.email) && values.history === 'movedIn';

  const form = useForm({
    initialValues: {
      email: invitedEmail ?? '',
      history: null,
      historyFrom: null,
      locale: i18n.language,
    },
    validate: (values) => ({
      email: validateEmail(values.email) && t('invite.invalidEmail'),
      history: !isInvitedEmail(values.email) && !values.history && t('invite.historyRequired'),
      historyFrom: hasMoveInDate(values) && validateDate(values.historyFrom),
    }),
    onSubmit: async (values) => {
      const address = values.email.trim();
      await inviteTenant({
        homeId: home.id,
        email: address,
        historyFrom: hasMoveInDate(values) ? values.historyFrom : null,
        locale: values.locale,
      }).unwrap();
      showToast({ tone: 'success', message: t('invite.done', { email: address }) });
      onSent();
    },
  });

  return { form, defaultDate, keepsDate: isInvitedEmail(form.values.email) };
}
