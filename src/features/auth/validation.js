const MIN_PASSWORD_LENGTH = 10;
// bcrypt's input limit.
const MAX_PASSWORD_BYTES = 72;

/** Returns the `auth` translation key of the error, or null. */
export function validateEmail(email) {
  if (email.trim() === '') {
    return 'validation.emailRequired';
  }
  return /^[^\s@]+@[^\s@]+$/.test(email.trim()) ? null : 'validation.emailInvalid';
}

/** Returns the `auth` translation key of the error, or null. */
export function validateNewPassword(password) {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return 'validation.passwordTooShort';
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount > MAX_PASSWORD_BYTES ? 'validation.passwordTooLong' : null;
}
