import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useForm } from '../../shared/ui';
import { useRequestPasswordResetMutation, useSignInMutation } from './api';
import { sessionStarted } from './sessionSlice';
import { selectTypedEmail } from './typedEmailSlice';
import { validateEmail } from './validation';

function getEmailMessage(email, t) {
  const errorKey = validateEmail(email);
  return errorKey && t(errorKey);
}

export function useSignInForm() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();

  return useForm({
    initialValues: { email: '', password: '' },
    validate: ({ email, password }) => ({
      email: getEmailMessage(email, t),
      password: password === '' && t('validation.passwordRequired'),
    }),
    async onSubmit({ email, password }) {
      dispatch(sessionStarted(await signIn({ email: email.trim(), password }).unwrap()));
    },
  });
}

/** `sentTo` is the address of the accepted request, until `reset` is called. */
export function useForgotPasswordForm() {
  const { t } = useTranslation('auth');
  const [requestReset, { isSuccess, originalArgs, reset }] = useRequestPasswordResetMutation();

  const form = useForm({
    initialValues: { email: useSelector(selectTypedEmail) },
    validate: ({ email }) => ({ email: getEmailMessage(email, t) }),
    onSubmit: ({ email }) => requestReset({ email: email.trim() }).unwrap(),
  });
  return { form, sentTo: isSuccess ? originalArgs.email : null, reset };
}
