import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { pressButton, renderWithProviders } from '../../testing/renderWithProviders';
import { Sheet } from './Sheet';

async function renderSheet(props) {
  const onClose = jest.fn();
  await renderWithProviders(<Sheet visible title="New appliance" onClose={onClose} {...props} />);
  return onClose;
}

function findPanel(element) {
  return element.props.onAccessibilityEscape ? element : findPanel(element.parent);
}

test('closes on Android Back', async () => {
  const onClose = await renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open when the user keeps editing', async () => {
  const onClose = await renderSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

test('closes when the user discards the input', async () => {
  const onClose = await renderSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('presents a nested sheet without a second Modal on iOS', async () => {
  await renderSheet({ isDirty: true });

  await pressButton('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength({ ios: 1, android: 2 }[Platform.OS]);
});

test('hides a nested sheet under its own confirmation', async () => {
  await renderSheet({
    children: <Sheet visible isDirty title="Assign homes" onClose={jest.fn()} />,
  });
  const nestedPanel = findPanel(screen.getByRole('heading', { name: 'Assign homes' }));

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[1]);

  expect(nestedPanel).toHaveStyle({ opacity: 0 });
});
