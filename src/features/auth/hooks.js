import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useForm } from '../../shared/ui';
import {
  useAcceptInvitationMutation,
  useConfirmPasswordResetMutation,
  useInspectLinkMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
} from './api';
import { useCurrentUser } from './sessionHooks';
import { sessionEnded, sessionStarted } from './sessionSlice';
import { validateEmail, validateNewPassword } from './validation';

const UNUSABLE_LINK_CODES = ['link_invalid', 'link_expired', 'link_revoked', 'link_used'];

function useTranslateError() {
  const { t } = useTranslation('auth');
  return (errorKey) => errorKey && t(errorKey);
}

export function useSignInForm() {
  const dispatch = useDispatch();
  const translateError = useTranslateError();
  const [signIn] = useSignInMutation();

  return useForm({
    initialValues: { email: '', password: '' },
    validate: ({ email, password }) => ({
      email: translateError(validateEmail(email)),
      password: translateError(password === '' && 'validation.passwordRequired'),
    }),
    async onSubmit({ email, password }) {
      dispatch(sessionStarted(await signIn({ email: email.trim(), password }).unwrap()));
    },
  });
}

/** `sentTo` is the address of the accepted request, until `reset` is called. */
export function useForgotPasswordForm() {
  const translateError = useTranslateError();
  const [requestReset, { isSuccess, originalArgs, reset }] = useRequestPasswordResetMutation();

  const form = useForm({
    initialValues: { email: '' },
    validate: ({ email }) => ({ email: translateError(validateEmail(email)) }),
    onSubmit: ({ email }) => requestReset({ email: email.trim() }).unwrap(),
  });
  return { form, sentTo: isSuccess ? originalArgs.email : null, reset };
}

/**
 * Checks a mailed link without consuming it. The result has `details`, `unusableCode` or `error`,
 * or none of them while the check runs.
 *
 * @param {'invitation' | 'reset'} kind
 */
export function useMailedLink(kind, token) {
  const [inspectLink, { data, error, isUninitialized, reset }] = useInspectLinkMutation();

  useEffect(() => {
    if (token && isUninitialized) {
      inspectLink({ kind, token });
    }
  }, [inspectLink, isUninitialized, kind, token]);

  if (!token) {
    return { unusableCode: 'link_invalid' };
  }
  if (UNUSABLE_LINK_CODES.includes(error?.code)) {
    return { unusableCode: error.code };
  }
  return { details: data, error, recheck: reset };
}

/** `onLinkUnusable` runs when the link has expired or been used since it was opened. */
export function useNewPasswordForm(savePassword, onLinkUnusable) {
  const translateError = useTranslateError();

  return useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({ password: translateError(validateNewPassword(password)) }),
    async onSubmit({ password }) {
      try {
        await savePassword(password);
      } catch (error) {
        if (UNUSABLE_LINK_CODES.includes(error.code)) {
          onLinkUnusable();
        }
        throw error;
      }
    },
  });
}

export function useAcceptInvitation(token) {
  const dispatch = useDispatch();
  const [acceptInvitation] = useAcceptInvitationMutation();

  return async function savePassword(password) {
    dispatch(sessionStarted(await acceptInvitation({ token, password }).unwrap()));
  };
}

export function useConfirmPasswordReset(token) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [confirmReset] = useConfirmPasswordResetMutation();

  return async function savePassword(password) {
    await confirmReset({ token, password }).unwrap();
    // For a signed-in user, the end of the session replaces the stack.
    if (!user) {
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    }
    dispatch(sessionEnded({ reason: 'passwordReset' }));
  };
}
