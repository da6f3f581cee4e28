export const HOME = {
  id: 'home-1',
  label: '12 rue des Lilas',
  groupName: 'North',
  hasStorage: true,
  batteryCapacityKWh: 5,
  peakKWp: 3.2,
  historyFrom: null,
};

export const TENANT = {
  id: 'tenant-1',
  email: 'tenant@example.org',
  role: 'tenant',
  homeId: HOME.id,
  home: HOME,
  locale: 'en',
  isLocaleChosen: false,
  createdAt: '2026-01-05T09:00:00Z',
};

export const OPERATOR = {
  id: 'operator-1',
  email: 'operator@example.org',
  role: 'operator',
  homeId: null,
  home: null,
  locale: 'en',
  isLocaleChosen: false,
  createdAt: '2026-01-05T09:00:00Z',
};

export const WASHER = { id: 'appliance-1', name: 'Washer', powerW: 2000, cycleMin: 90 };

export const SNAPSHOT = {
  homeId: HOME.id,
  at: '2026-06-16T13:42:00+02:00',
  pvW: 3000,
  loadW: 800,
  socPct: 50,
};
