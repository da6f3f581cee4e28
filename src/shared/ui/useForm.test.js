import { act, renderHook } from '@testing-library/react-native';

import { useForm } from './useForm';

const DUPLICATE_NAME_ERROR = { code: 'conflict', fields: { name: 'duplicate' } };

function renderForm(options) {
  return renderHook((props) => useForm({ onSubmit: jest.fn(), ...options, ...props }), {
    initialProps: { initialValues: { name: '', town: '' } },
  });
}

function validate({ name }) {
  return { name: name === '' && 'Enter a name' };
}

test('shows no validation error before the first submit', () => {
  const { result } = renderForm({ validate });

  expect(result.current.errors).toEqual({});
});

test('does not submit invalid values', async () => {
  const onSubmit = jest.fn();
  const { result } = renderForm({ validate, onSubmit });

  await act(() => result.current.submit());

  expect(result.current.errors).toEqual({ name: 'Enter a name' });
  expect(onSubmit).not.toHaveBeenCalled();
});

test('translates the field codes of a refusal', async () => {
  const { result } = renderForm({ onSubmit: () => Promise.reject(DUPLICATE_NAME_ERROR) });

  await act(() => result.current.submit());

  expect(result.current.errors).toEqual({ name: 'This is already in use.' });
});

test('clears a server error when its field is edited', async () => {
  const { result } = renderForm({ onSubmit: () => Promise.reject(DUPLICATE_NAME_ERROR) });
  await act(() => result.current.submit());

  act(() => result.current.setValue('name', 'South'));

  expect(result.current.errors).toEqual({});
});

test('reports a refused field that is not in the form as formError', async () => {
  const error = { code: 'invalid_request', fields: { token: 'invalid' } };
  const { result } = renderForm({ onSubmit: () => Promise.reject(error) });

  await act(() => result.current.submit());

  expect(result.current.formError).toBe('The server did not accept these values.');
});

test('applies new initialValues to unedited fields only', () => {
  const { result, rerender } = renderForm();
  act(() => result.current.setValue('name', 'Typed'));

  rerender({ initialValues: { name: 'Loaded', town: 'Nantes' } });

  expect(result.current.values).toEqual({ name: 'Typed', town: 'Nantes' });
});
