import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useForm } from '../../shared/ui';
import {
  useAcceptInvitationMutation,
  useConfirmPasswordResetMutation,
  useInspectLinkMutation,
} from './api';
import { useCurrentUser } from './sessionHooks';
import { sessionEnded, sessionStarted } from './sessionSlice';
import { validateNewPassword } from './validation';

const UNUSABLE_LINK_CODES = ['link_invalid', 'link_expired', 'link_revoked', 'link_used'];
// Only the operator can resolve these, and their general messages address the operator.
const INELIGIBLE_CODES = ['email_has_home', 'email_is_operator', 'home_archived', 'tenant_active'];

/** Returns the reason that `error` gives for a link that cannot be used, or null. */
function getUnusableCode(error) {
  if (INELIGIBLE_CODES.includes(error?.code)) return 'ineligible';
  return UNUSABLE_LINK_CODES.includes(error?.code) ? error.code : null;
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
  const unusableCode = getUnusableCode(error);
  return unusableCode ? { unusableCode } : { details: data, error, recheck: reset };
}

/** `onLinkUnusable` runs when the link has expired or been used since it was opened. */
export function useNewPasswordForm(savePassword, onLinkUnusable) {
  const { t } = useTranslation('auth');

  return useForm({
    initialValues: { password: '' },
    validate({ password }) {
      const errorKey = validateNewPassword(password);
      return { password: errorKey && t(errorKey) };
    },
    async onSubmit({ password }) {
      try {
        await savePassword(password);
      } catch (error) {
        if (getUnusableCode(error)) {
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
