import { screen } from '@testing-library/react-native';

import { renderAppliances } from '../testing/appliances';
import { pressButton } from '../testing/renderApp';

describe('after a render error', () => {
  const MALFORMED_RESPONSES = { 'GET /appliances': {} };

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('shows the recovery screen', async () => {
    await renderAppliances({ responses: MALFORMED_RESPONSES });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('restarts on the first screen, without the cached data that caused the error', async () => {
    const { server } = await renderAppliances({ responses: MALFORMED_RESPONSES });
    server.respond({ 'GET /appliances': [] });

    await pressButton('Restart Voisol');

    expect(screen.getByText('12 rue des Lilas')).toBeOnTheScreen();
  });
});
