import { operatorRaceRoutes } from './races.ts';
import { operatorStageRoutes } from './stages.ts';

export const operatorRoutes = [...operatorRaceRoutes, ...operatorStageRoutes];
