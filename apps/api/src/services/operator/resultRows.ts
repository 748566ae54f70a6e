import { RequestError } from '../../errors/requestError.ts';
import { parseResult } from '../../import/csv.ts';
import type { ResultRow } from '../../rules/results.ts';
import type { ResultInput } from '../../schemas/operator.ts';
import type { StartList } from '../../schemas/startLists.ts';

function readRows({ csv, riderIds, rows }: ResultInput, { entries }: StartList): ResultRow[] {
  if (rows) return rows;
  if (riderIds)
    return riderIds.map((riderId, index) => ({ riderId, position: index + 1, status: 'finished' }));
  return parseResult(csv ?? '').map(({ bib, position }) => {
    const riderId = entries.find((entry) => entry.bib === bib)?.riderId;
    if (!riderId) throw new RequestError('invalid_rows', `The start list has no bib ${bib}`);
    return typeof position === 'number'
      ? { riderId, position, status: 'finished' }
      : { riderId, position: null, status: position };
  });
}

/** Converts any form of result input to rows, each for a distinct rider of `startList`. */
export function resolveResultRows(input: ResultInput, startList: StartList): ResultRow[] {
  const rows = readRows(input, startList);
  const unusedRiderIds = new Set(startList.entries.map(({ riderId }) => riderId));
  for (const { riderId } of rows) {
    if (!unusedRiderIds.delete(riderId))
      throw new RequestError('invalid_rows', `Rider ${riderId} is listed twice or is not on the start list`);
  }
  return rows;
}
