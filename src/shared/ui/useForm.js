import { useRef, useState } from 'react';

import { getErrorMessage, getFieldMessages } from '../api/errors';

const NO_SERVER_ERRORS = { fields: {}, form: null };

function getServerErrors(error, values, serverMessages) {
  const fieldEntries = Object.entries(getFieldMessages(error))
    .filter(([name]) => name in values)
    .map(([name, message]) => [name, serverMessages[name]?.[error.fields[name]] ?? message]);
  return {
    fields: Object.fromEntries(fieldEntries),
    form: fieldEntries.length > 0 ? null : getErrorMessage(error),
  };
}

/**
 * Form state. `validate(values)` returns a message per invalid field; the messages appear from
 * the first submit on. An API error thrown by `onSubmit(values)` becomes field errors when it
 * names fields of this form, and `formError` otherwise; `serverMessages[name][code]` replaces the
 * general message of a field code. A field follows `initialValues` until it is edited.
 */
export function useForm({ initialValues, validate = () => ({}), serverMessages = {}, onSubmit }) {
  const [edits, setEdits] = useState({});
  const [serverErrors, setServerErrors] = useState(NO_SERVER_ERRORS);
  const [isValidating, setIsValidating] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const inputs = useRef({});

  const values = { ...initialValues, ...edits };
  const getLocalErrors = () =>
    Object.fromEntries(Object.entries(validate(values)).filter(([, message]) => message));
  const errors = {
    ...serverErrors.fields,
    ...(isValidating && getLocalErrors()),
  };

  const focusField = (name) => inputs.current[name]?.focus();

  const setValues = (changes) => {
    setEdits((current) => ({ ...current, ...changes }));
    setServerErrors(({ fields }) => ({
      fields: Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in changes))),
      form: null,
    }));
  };

  const setValue = (name, value) => setValues({ [name]: value });

  const submit = async () => {
    if (isSubmitting) {
      return;
    }
    const [firstInvalidName] = Object.keys(getLocalErrors());
    if (firstInvalidName) {
      setIsValidating(true);
      focusField(firstInvalidName);
      return;
    }
    setServerErrors(NO_SERVER_ERRORS);
    setIsSubmitting(true);
    try {
      await onSubmit(values);
    } catch (error) {
      const nextErrors = getServerErrors(error, values, serverMessages);
      setServerErrors(nextErrors);
      focusField(Object.keys(nextErrors.fields)[0]);
    } finally {
      setIsSubmitting(false);
    }
  };

  /** TextField props. Return focuses the field `nextName`, or submits when there is none. */
  const getFieldProps = (name, nextName) => ({
    ref: (input) => {
      inputs.current[name] = input;
    },
    value: values[name],
    error: errors[name],
    onChangeText: (text) => setValue(name, text),
    enterKeyHint: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    // react-native-web reads blurOnSubmit instead of submitBehavior.
    blurOnSubmit: false,
    onSubmitEditing: nextName ? () => focusField(nextName) : submit,
  });

  return {
    values,
    errors,
    formError: serverErrors.form,
    isDirty: Object.keys(edits).some((name) => edits[name] !== initialValues[name]),
    isSubmitting,
    setValue,
    setValues,
    submit,
    hideValidationErrors: () => setIsValidating(false),
    getFieldProps,
  };
}
