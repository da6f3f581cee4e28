import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

export const contract = parse(
  readFileSync(new URL('../../server/openapi.yaml', import.meta.url), 'utf8'),
);

/** The operations that the app calls, which is all of them except ingestion. */
export const appOperations = Object.entries(contract.paths)
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([, operation]) => operation.operationId)
      .map(([method, operation]) => ({
        ...operation,
        path,
        method: method.toUpperCase(),
        pattern: new RegExp(`^${path.replace('{id}', '(?<id>[^/]+)')}$`),
        successStatus: Number(Object.keys(operation.responses)[0]),
      })),
  )
  .filter((operation) => operation['x-access'] !== 'ingest');
