import { validateEmail, validateNewPassword } from './validation';

describe('validateEmail', () => {
  test('accepts an address with surrounding spaces', () => {
    expect(validateEmail(' tenant@example.org ')).toBeNull();
  });

  test('rejects text without an at sign', () => {
    expect(validateEmail('tenant.example.org')).toBe('validation.emailInvalid');
  });
});

describe('validateNewPassword', () => {
  test.each([
    [9, 'a', 'validation.passwordTooShort'],
    [10, 'a', null],
    [72, 'a', null],
    [73, 'a', 'validation.passwordTooLong'],
    [37, 'é', 'validation.passwordTooLong'],
    [5, '🌞', 'validation.passwordTooShort'],
  ])('maps %i times "%s" to %s', (count, character, expectedKey) => {
    expect(validateNewPassword(character.repeat(count))).toBe(expectedKey);
  });
});
