import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';
import { useToday } from '../../shared/time';
import { showToast, useForm } from '../../shared/ui';
import { validateEmail } from '../auth/validation';
import { useInviteTenantMutation } from './api';

const EMAIL_ERROR_CODES = ['email_is_operator', 'email_has_home'];

/** The API names no field when it refuses an address; naming one puts the message under it. */
function addEmailField(error) {
  return EMAIL_ERROR_CODES.includes(error.code)
    ? { ...error, fields: { email: error.code } }
    : error;
}

/**
 * `keepsDate` is true while the typed address is the one last invited: the server keeps its
 * `historyFrom`, so the form does not ask. `defaultDate` is the move-in date to propose.
 */
export function useInvitationForm(home, onSent) {
  const { t, i18n } = useTranslation('homes');
  const { formatDate } = useFormat();
  const today = useToday();
  const [inviteTenant] = useInviteTenantMutation();

  const { status, email, earliestHistoryFrom } = home.tenantAccess;
  const invitedEmail = status === 'active' ? null : email;
  const isInvitedEmail = (text) => text.trim().toLowerCase() === invitedEmail?.toLowerCase();
  const isTooEarly = (date) => earliestHistoryFrom !== null && date < earliestHistoryFrom;
  const hasMoveInDate = (values) => !isInvitedEmail(values.email) && values.history === 'movedIn';

  function validateDate(date) {
    if (!date) {
      return t('invite.invalidDate');
    }
    return isTooEarly(date) && t('invite.tooEarly', { date: formatDate(earliestHistoryFrom) });
  }

  async function sendInvitation(values) {
    const address = values.email.trim();
    const { error } = await inviteTenant({
      homeId: home.id,
      email: address,
      historyFrom: hasMoveInDate(values) ? values.historyFrom : null,
      locale: values.locale,
    });
    if (error) {
      throw addEmailField(error);
    }
    showToast({ tone: 'success', message: t('invite.done', { email: address }) });
    onSent();
  }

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
    onSubmit: sendInvitation,
  });

  return {
    form,
    defaultDate: isTooEarly(today) ? earliestHistoryFrom : today,
    keepsDate: isInvitedEmail(form.values.email),
  };
}
