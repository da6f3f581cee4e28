import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { hideToast } from '../shared/ui';
import {
  addPreset,
  deleteAppliance,
  getEditMethods,
  renameAppliance,
  renderAppliances,
} from '../testing/appliances';
import { setDeviceOnline, setWindowWidth } from '../testing/device';
import { SNAPSHOT, TENANT, WASHER } from '../testing/fixtures';
import { createSurplusProfile } from '../testing/homeNow';
import { pressButton } from '../testing/renderApp';
import { reply } from '../testing/stubServer';

const getRow = (name) => within(screen.getByRole('button', { name: new RegExp(name) }));

function renderWasher(snapshot) {
  return renderAppliances({
    appliances: [WASHER],
    responses: { 'GET /homes/home-1/live': snapshot && { ...SNAPSHOT, ...snapshot } },
  });
}

describe('list', () => {
  test('prompts for the first appliance when the list is empty', async () => {
    await renderAppliances();

    expect(screen.getByText('Add your first appliance')).toBeOnTheScreen();
  });

  test.each([
    [3000, 'Good'],
    [1800, 'Marginal'],
    [1799, 'Wait'],
    [1500, 'Wait'],
    [30, 'Wait'],
  ])('with pvW %i and loadW 800, a 2000 W washer shows %s', async (pvW, expectedState) => {
    await renderWasher({ pvW });

    expect(getRow('Washer').getByText(expectedState)).toBeOnTheScreen();
  });

  test('gives each row the state of its own power', async () => {
    const charger = { id: 'appliance-2', name: 'Charger', powerW: 4600, cycleMin: 240 };

    await renderAppliances({ appliances: [WASHER, charger] });

    expect(getRow('Washer').getByText('Good')).toBeOnTheScreen();
    expect(getRow('Charger').getByText('Wait')).toBeOnTheScreen();
  });

  test.each([
    [45, '2,000 W · 45 min'],
    [120, '2,000 W · 2 h'],
    [65, '2,000 W · 1 h 05'],
  ])('shows a cycle of %i minutes as %s', async (cycleMin, expectedText) => {
    await renderAppliances({ appliances: [{ ...WASHER, cycleMin }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('dates the state of a stale snapshot', async () => {
    await renderWasher({ at: '2026-06-16T13:22:00+02:00' });

    expect(getRow('Washer').getByText('As of 13:22')).toBeOnTheScreen();
  });

  test('shows no state when the home has no snapshot', async () => {
    await renderWasher(null);

    expect(screen.getByText(/No live reading yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Good|Marginal|Wait)$/)).toBeNull();
  });

  test("captions a surplus that includes the battery's 500 W", async () => {
    await renderWasher({ socPct: 95 });

    expect(screen.getByText(/^Surplus includes 0.5 kW/)).toBeOnTheScreen();
  });

  test('explains the states in the narrow layout', async () => {
    await renderAppliances({ appliances: [WASHER] });

    expect(screen.getByRole('heading', { name: 'What the advice means' })).toBeOnTheScreen();
  });

  test('shows the states after Retry when only the snapshot failed to load', async () => {
    const { server } = await renderAppliances({
      appliances: [WASHER],
      responses: { 'GET /homes/home-1/live': reply(500) },
    });
    server.respond({ 'GET /homes/home-1/live': SNAPSHOT });
    await act(async () => hideToast());

    await pressButton('Retry');

    expect(getRow('Washer').getByText('Good')).toBeOnTheScreen();
  });

  test('tells an unlinked tenant why there is no advice', async () => {
    await renderAppliances({ appliances: [WASHER], user: { ...TENANT, homeId: null, home: null } });

    expect(screen.getByText(/Your home is not linked yet/)).toBeOnTheScreen();
  });

  test('shows the recommended window of an appliance added offline', async () => {
    const surplusProfileW = createSurplusProfile({ startHour: 14, endHour: 16 });
    await renderAppliances({
      responses: { 'GET /homes/home-1/insights': { surplusProfileW, schemeSurplusW: null } },
    });
    await setDeviceOnline(false);

    await addPreset('Dishwasher');

    expect(screen.getByRole('button', { name: /Dishwasher/ })).toHaveTextContent(
      /Usually best 14:00 – 16:00/,
    );
  });

  test('replaces the add button with the limit at 50 appliances', async () => {
    const appliances = Array.from({ length: 50 }, (_, index) => ({ ...WASHER, id: `id-${index}` }));

    await renderAppliances({ appliances });

    expect(screen.getByText(/limit of 50 appliances/)).toBeOnTheScreen();
    expect(screen.queryByText('Add an appliance')).toBeNull();
  });
});

describe('form', () => {
  test('saves the values of a preset', async () => {
    const { rows } = await renderAppliances();

    await addPreset('Dishwasher');

    expect([...rows.values()]).toMatchObject([{ name: 'Dishwasher', powerW: 1200, cycleMin: 120 }]);
  });

  test('shows the new name after an edit', async () => {
    await renderAppliances({ appliances: [WASHER] });

    await renameAppliance('Washer', 'Eco cycle');

    expect(screen.getByText('Eco cycle')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('refuses a power of 7000 W without a request', async () => {
    const { server } = await renderAppliances({ appliances: [WASHER] });
    await pressButton(/Washer/);
    fireEvent.changeText(screen.getByLabelText(/Typical power/), '7000');

    await pressButton('Save');

    expect(screen.getByText('Between 50 and 5,000 W')).toBeOnTheScreen();
    expect(getEditMethods(server)).toEqual([]);
  });

  test('keeps the typed text when the layout changes', async () => {
    await renderAppliances({ appliances: [WASHER] });
    await pressButton('Add an appliance');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Kettle');

    await setWindowWidth(1024);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kettle');
  });

  test('asks before deleting', async () => {
    const { server } = await renderAppliances({ appliances: [WASHER] });
    await pressButton(/Washer/);

    await pressButton('Delete this appliance');

    expect(screen.getByText('Delete “Washer”?')).toBeOnTheScreen();
    expect(getEditMethods(server)).toEqual([]);
  });

  test('deletes after the confirmation', async () => {
    const { rows } = await renderAppliances({ appliances: [WASHER] });

    await deleteAppliance('Washer');

    expect(rows.size).toBe(0);
  });
});
