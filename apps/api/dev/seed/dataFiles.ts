import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

export function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(new URL(`data/${fileName}`, import.meta.url), 'utf8');
  return z.array(rowSchema).parse(Papa.parse(csv, { header: true, skipEmptyLines: true }).data);
}
