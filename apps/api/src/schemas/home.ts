import { z } from 'zod';
import { leagueSummarySchema } from './leagues.ts';
import { raceDetailSchema } from './races.ts';

export const homeSchema = z
  .object({
    races: z.array(raceDetailSchema).meta({
      description:
        'The live and imminent races, or the next upcoming ones when none is live; then those that just finished',
    }),
    leagues: z.array(leagueSummarySchema),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
