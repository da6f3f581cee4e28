import { selectPersistedReads } from './persistedReads';

function createQuery(overrides) {
  return {
    endpointName: 'getHistory',
    status: 'fulfilled',
    data: {},
    fulfilledTimeStamp: 100,
    ...overrides,
  };
}

/** Returns `count` entries named history0, history1 and so on, from oldest to newest. */
function createHistories(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `history${index}`,
      createQuery({ fulfilledTimeStamp: 100 + index }),
    ]),
  );
}

test('drops the oldest of 21 reads', () => {
  const cacheKeys = Object.keys(selectPersistedReads(createHistories(21)));

  expect(cacheKeys).toHaveLength(20);
  expect(cacheKeys).not.toContain('history0');
});

test('keeps the only read of an endpoint, however old', () => {
  const appliances = createQuery({ endpointName: 'listAppliances', fulfilledTimeStamp: 1 });

  expect(selectPersistedReads({ ...createHistories(30), appliances })).toHaveProperty('appliances');
});

test('drops a prefetched read before an older one that the user opened', () => {
  const prefetched = createQuery({ originalArgs: { isPrefetch: true }, fulfilledTimeStamp: 999 });

  expect(selectPersistedReads({ ...createHistories(20), prefetched })).not.toHaveProperty(
    'prefetched',
  );
});

test('stores a read that is being refetched as fulfilled', () => {
  const { history } = selectPersistedReads({ history: createQuery({ status: 'pending' }) });

  expect(history.status).toBe('fulfilled');
});

test('keeps a read whose refetch failed with a 500', () => {
  const history = createQuery({ status: 'rejected', error: { status: 500 } });

  expect(selectPersistedReads({ history })).toEqual({ history: createQuery() });
});

test('drops a read whose refetch was forbidden', () => {
  const history = createQuery({ status: 'rejected', error: { status: 403 } });

  expect(selectPersistedReads({ history })).toEqual({});
});
