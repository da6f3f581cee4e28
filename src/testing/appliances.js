import { fireEvent, screen } from '@testing-library/react-native';

import { SNAPSHOT } from './fixtures';
import { pressButton, renderApp } from './renderApp';
import { reply } from './stubServer';

/** Opens Appliances against a server that stores `appliances` and the edits it receives. */
export async function renderAppliances({ appliances = [], responses, ...options } = {}) {
  const rows = new Map(appliances.map((appliance) => [appliance.id, appliance]));

  function saveRow(appliance) {
    rows.set(appliance.id, appliance);
    return appliance;
  }

  function deleteRow(id) {
    rows.delete(id);
    return reply(204);
  }

  const getRowResponses = ({ id }) => ({
    [`PUT /appliances/${id}`]: ({ data }) => saveRow({ id, ...data }),
    [`DELETE /appliances/${id}`]: () => deleteRow(id),
  });

  const app = await renderApp({
    path: 'appliances',
    responses: {
      'GET /homes/home-1/live': SNAPSHOT,
      'GET /homes/home-1/insights': { surplusProfileW: null, schemeSurplusW: null },
      'GET /appliances': () => [...rows.values()],
      'POST /appliances': ({ data }) => {
        app.server.respond(getRowResponses(data));
        return reply(201, saveRow(data));
      },
      ...Object.assign({}, ...appliances.map(getRowResponses)),
      ...responses,
    },
    ...options,
  });

  return { ...app, rows };
}

export async function addPreset(presetName) {
  await pressButton('Add an appliance');
  await pressButton(new RegExp(`^${presetName}$`));
  await pressButton('Save');
}

export async function renameAppliance(name, newName) {
  await pressButton(new RegExp(name));
  fireEvent.changeText(screen.getByLabelText('Name'), newName);
  await pressButton('Save');
}

export async function deleteAppliance(name) {
  await pressButton(new RegExp(name));
  await pressButton('Delete this appliance');
  await pressButton('Delete');
}

/** Returns the method of each request that changed an appliance, in order. */
export function getEditMethods(server) {
  return server.requests
    .filter(({ method, url }) => method !== 'GET' && url.startsWith('/appliances'))
    .map(({ method }) => method);
}
