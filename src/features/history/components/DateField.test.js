import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../testing/renderWithProviders';
import { DateField } from './DateField';

async function renderDateField(props) {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="Date" value={null} onChange={onChange} {...props} />);
  return onChange;
}

test('accepts a date typed on a number pad, without slashes', async () => {
  const onChange = await renderDateField();

  fireEvent.changeText(screen.getByLabelText('Date'), '12032026');

  expect(onChange).toHaveBeenLastCalledWith('2026-03-12');
});

test('reports null for an incomplete date', async () => {
  const onChange = await renderDateField();

  fireEvent.changeText(screen.getByLabelText('Date'), '12/03');

  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('jumps by year and month to a day on the calendar', async () => {
  const onChange = await renderDateField();

  await pressButton('Show the calendar');
  await pressButton(/choose a month and year/);
  await pressButton('Previous year');
  await pressButton('February 2025');
  await pressButton('Friday 14 February 2025');

  expect(onChange).toHaveBeenLastCalledWith('2025-02-14');
});

test('disables the days before minDate', async () => {
  await renderDateField({ minDate: '2026-06-10' });

  await pressButton('Show the calendar');

  expect(screen.getByRole('button', { name: 'Tuesday 9 June 2026' })).toBeDisabled();
});
