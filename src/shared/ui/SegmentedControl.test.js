import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

test('exposes the selected option as checked', () => {
  render(<SegmentedControl label="Period" options={OPTIONS} value="week" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Week');
});

test('calls onChange with the value of the pressed option', () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Period" options={OPTIONS} value="week" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Day' }));

  expect(onChange).toHaveBeenCalledWith('day');
});
