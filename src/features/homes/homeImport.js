import { getErrorMessage } from '../../shared/api/errors';

/** Summarizes a response of POST /homes/import. `rows` lists the invalid rows first. */
export function toPreview({ rows, newGroupNames }) {
  const countRows = (action) => rows.filter((row) => row.action === action).length;
  const invalidRows = rows.filter((row) => row.action === 'error');
  const validRows = rows.filter((row) => row.action !== 'error');
  const counts = {
    error: invalidRows.length,
    create: countRows('create'),
    update: countRows('update'),
    unchanged: countRows('unchanged'),
  };

  return {
    rows: [...invalidRows, ...validRows],
    invalidRows,
    counts,
    changeCount: counts.create + counts.update,
    newGroupNames,
  };
}

/** `fields` of an `invalid_file` error maps the file, or each faulty column, to a reason code. */
export function getRefusalMessage(error, t) {
  const fields = error.fields ?? {};
  const reason = Object.values(fields)[0] ?? error.code;
  const columns = Object.keys(fields)
    .filter((name) => fields[name] === reason)
    .map((name) => t(`fields.${name}`))
    .join(', ');

  return t(`paste.refusals.${reason}`, { columns, defaultValue: getErrorMessage(error) });
}
