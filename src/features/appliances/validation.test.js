import { getErrorCodes, parseApplianceForm } from './validation';

const VALID_FORM = { name: 'Washer', powerW: '2000', cycleMin: '90' };

test.each([
  ['name', '  ', 'required'],
  ['name', 'a'.repeat(40), null],
  ['name', '🧺'.repeat(40), null],
  ['name', 'a'.repeat(41), 'tooLong'],
  ['powerW', '49', 'outOfRange'],
  ['powerW', '50', null],
  ['powerW', '5000', null],
  ['powerW', '5001', 'outOfRange'],
  ['powerW', '', 'outOfRange'],
  ['powerW', '2 kW', 'outOfRange'],
  ['cycleMin', '4', 'outOfRange'],
  ['cycleMin', '5', null],
  ['cycleMin', '300', null],
  ['cycleMin', '301', 'outOfRange'],
  ['cycleMin', '90,5', 'notWhole'],
])('%s "%s" has the error code %s', (field, text, expectedCode) => {
  const appliance = parseApplianceForm({ ...VALID_FORM, [field]: text });

  expect(getErrorCodes(appliance)[field]).toBe(expectedCode);
});

test.each(['2000', '2 000', '2,000', '2.000', ' 2000,0 '])('reads "%s" as 2000 W', (powerW) => {
  expect(parseApplianceForm({ ...VALID_FORM, powerW }).powerW).toBe(2000);
});
