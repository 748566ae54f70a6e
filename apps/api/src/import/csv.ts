import Papa from 'papaparse';
import { z } from 'zod';
import { RequestError } from '../errors/requestError.ts';
import { RESULT_STATUSES } from '../rules/enums.ts';
import { createLineSchema } from '../schemas/common.ts';

function parseRows<Row>(csv: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: 'greedy' });
  const result = z.array(rowSchema).min(1).max(1000).safeParse(data);
  if (!result.success) throw new RequestError('invalid_rows', z.prettifyError(result.error));
  return result.data;
}

const bibSchema = z.coerce.number().int().min(1).max(999);

export function parseStartList(csv: string) {
  const nameSchema = createLineSchema(1, 80);
  return parseRows(
    csv,
    z.object({
      bib: bibSchema,
      rider: nameSchema,
      team: nameSchema,
      team_code: z.string().regex(/^[A-Z0-9]{3}$/),
      nationality: z.string().regex(/^([A-Z]{2})?$/),
    }),
  );
}

export function parseResult(csv: string) {
  const statusSchema = z
    .string()
    .toLowerCase()
    .pipe(z.enum(RESULT_STATUSES).exclude(['finished']));
  return parseRows(csv, z.object({ bib: bibSchema, position: z.union([bibSchema, statusSchema]) }));
}
