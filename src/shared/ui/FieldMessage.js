import { Text } from './Text';

/** The line under a field: its `error` when there is one, otherwise its `hint`. */
export function FieldMessage({ id, error, hint }) {
  if (error) {
    return (
      <Text id={id} role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}
