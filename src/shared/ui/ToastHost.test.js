import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderWithProviders } from '../../testing/renderWithProviders';
import { showToast } from './toastStore';

test('a new toast replaces the current one', async () => {
  await renderWithProviders(null);

  act(() => showToast({ message: 'First' }));
  act(() => showToast({ message: 'Second' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

test('a toast disappears after 5 seconds', async () => {
  await renderWithProviders(null);
  act(() => showToast({ message: 'Saved' }));

  await advanceTime(5000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('the action button calls onAction', async () => {
  const onAction = jest.fn();
  await renderWithProviders(null);
  act(() => showToast({ message: 'Failed', actionLabel: 'Retry', onAction }));

  await pressButton('Retry');

  expect(onAction).toHaveBeenCalledTimes(1);
});
