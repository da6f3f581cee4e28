import { getRandom } from './random.js';

const TOWNS = [
  {
    name: 'Saint-Aubin',
    homeCount: 41,
    streets: ['rue des Lilas', 'allée des Tilleuls', 'rue de l’Église'],
  },
  {
    name: 'Beaulieu',
    homeCount: 32,
    streets: ['impasse du Moulin', 'chemin des Vignes', 'rue du Lavoir'],
  },
  { name: 'Les Ormeaux', homeCount: 24, streets: ['place de la Gare', 'rue des Écoles'] },
  { name: 'Pont-Vieux', homeCount: 17, streets: ['quai des Saules', 'rue du Four'] },
  { name: 'La Châtaigneraie', homeCount: 9, streets: ['clos des Érables'] },
];

const FAULTS_BY_INDEX = {
  7: 'neverReported',
  100: 'mistypedMeterId',
  58: 'stoppedReporting',
  77: 'snapshotsOnly',
  50: 'lowYield',
  19: 'lowYield',
};

function chooseOption(options, ...keys) {
  return options[Math.floor(getRandom(...keys) * options.length)];
}

function createHome({ label, groupName, townIndex }, index) {
  const hasStorage = index % 3 === 0;
  return {
    index,
    townIndex,
    groupName,
    details: {
      label,
      meterId: `0${9_412_730_058_100 + index * 7919}`,
      hasStorage,
      batteryCapacityKWh: hasStorage ? chooseOption([5, 5, 7], index, 1) : null,
      peakKWp: chooseOption(hasStorage ? [3.2, 3.6, 4.5] : [1.6, 2.4, 3, 3.2, 3.6], index, 2),
    },
    roofOffsetHours: getRandom(index, 3) * 2.4 - 1.2,
    householdFactor: 0.65 + getRandom(index, 4) * 0.8,
    isHomeByDay: getRandom(index, 5) < 0.45,
    hasHeatPump: getRandom(index, 6) < 0.35,
    waterHeaterHour: chooseOption([2, 3, 12, 12.5, 14, 23], index, 7),
    fault: FAULTS_BY_INDEX[index],
  };
}

export const DEMO_HOMES = TOWNS.flatMap(({ name, homeCount, streets }, townIndex) =>
  Array.from({ length: homeCount }, (_, index) => ({
    label: `${2 * Math.floor(index / streets.length) + 2} ${streets[index % streets.length]}`,
    groupName: name,
    townIndex,
  })),
).map(createHome);

export const STORAGE_TENANT_HOME = DEMO_HOMES[15];
export const TENANT_HOME = DEMO_HOMES[4];
export const VACATED_HOME = DEMO_HOMES[30];
export const INVITED_HOME = DEMO_HOMES[18];
