import { fireEvent, screen } from '@testing-library/react-native';

import { OPERATOR } from '../testing/fixtures';
import { advanceTime, pressButton, renderApp } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

const TEXT = 'Label\tMeter id\tPeak kWp\n2 rue du Port\t0041250\t3,2';

const NEW_ROW = {
  line: 2,
  action: 'create',
  label: '2 rue du Port',
  groupName: null,
  meterId: '0041250',
  peakKWp: 3.2,
  batteryCapacityKWh: null,
  errors: [],
};

const INVALID_ROW = {
  ...NEW_ROW,
  line: 3,
  action: 'error',
  label: '4 rue du Port',
  peakKWp: null,
  errors: [{ field: 'peakKWp', code: 'out_of_range', value: '3200' }],
};

function createImportResponse(rows, newGroupNames = []) {
  return ({ data }) => ({ applied: !data.dryRun, rows, newGroupNames });
}

async function previewText(response) {
  const { server } = await renderApp({
    path: 'manage-homes/paste',
    user: OPERATOR,
    responses: { 'POST /homes/import': response },
  });
  fireEvent.changeText(screen.getByLabelText('Spreadsheet rows'), TEXT);
  await pressButton('Preview');
  await advanceTime();
  return server;
}

test('previews with a dry run, then imports the same text', async () => {
  const server = await previewText(createImportResponse([NEW_ROW]));

  await pressButton('Import 1 home');

  expect(server.getRequests('POST /homes/import').map(({ data }) => data)).toEqual([
    { text: TEXT, dryRun: true },
    { text: TEXT, dryRun: false },
  ]);
});

test('names the groups that the import creates', async () => {
  await previewText(createImportResponse([NEW_ROW], ['North', 'South']));

  expect(screen.getByText('These groups will be created: North, South')).toBeOnTheScreen();
});

test('names the field and value of a row error', async () => {
  await previewText(createImportResponse([NEW_ROW, INVALID_ROW]));

  expect(screen.getByText('Panel peak power: “3200” is not between 0.1 and 100')).toBeOnTheScreen();
});

test('lists rows with errors first', async () => {
  await previewText(createImportResponse([NEW_ROW, INVALID_ROW]));

  expect(screen.getAllByText(/rue du Port$/)[0]).toHaveTextContent('4 rue du Port');
});

test('offers no import while a row has an error', async () => {
  await previewText(createImportResponse([NEW_ROW, INVALID_ROW]));

  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('keeps the pasted text when the preview is closed', async () => {
  await previewText(createImportResponse([INVALID_ROW]));

  await pressButton('Edit the rows');

  expect(screen.getByLabelText('Spreadsheet rows')).toHaveDisplayValue(TEXT);
});

test('keeps the row errors on screen while the text is corrected', async () => {
  await previewText(createImportResponse([INVALID_ROW]));
  await pressButton('Edit the rows');

  fireEvent.changeText(screen.getByLabelText('Spreadsheet rows'), `${TEXT}5`);

  expect(screen.getByText(/“3200” is not between/)).toBeOnTheScreen();
});

test('Clear the rows empties the field', async () => {
  await previewText(createImportResponse([INVALID_ROW]));
  await pressButton('Edit the rows');

  await pressButton('Clear the rows');

  expect(screen.getByLabelText('Spreadsheet rows')).toHaveDisplayValue('');
});

test('Undo restores the cleared rows', async () => {
  await previewText(createImportResponse([INVALID_ROW]));
  await pressButton('Edit the rows');
  fireEvent.changeText(screen.getByLabelText('Spreadsheet rows'), 'corrected rows');
  await pressButton('Clear the rows');

  await pressButton('Undo');

  expect(screen.getByLabelText('Spreadsheet rows')).toHaveDisplayValue('corrected rows');
});

test('drops the row errors when the field is emptied', async () => {
  await previewText(createImportResponse([INVALID_ROW]));
  await pressButton('Edit the rows');

  fireEvent.changeText(screen.getByLabelText('Spreadsheet rows'), '');

  expect(screen.queryByText(/“3200” is not between/)).toBeNull();
});

test('reports a header without rows on the field', async () => {
  await previewText(createImportResponse([]));

  expect(screen.getByLabelText('Spreadsheet rows')).toHaveProp(
    'accessibilityHint',
    'Paste at least one home under the header row.',
  );
});

test.each([
  [{ file: 'missing_header' }, /^Include the header row/],
  [{ meterId: 'missing_column' }, 'The header has no column for: Meter id.'],
])('explains the refusal %j', async (fields, expectedMessage) => {
  await previewText(reply(400, { code: 'invalid_file', fields }));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
