const MAX_NAME_LENGTH = 60;

/** Returns the message for an invalid group name, or null. `t` is any i18next function. */
export function validateGroupName(name, t) {
  const characterCount = [...name.trim()].length;

  if (characterCount === 0) return t('groups:form.required');
  if (characterCount > MAX_NAME_LENGTH) return t('groups:form.tooLong', { max: MAX_NAME_LENGTH });
  return null;
}
