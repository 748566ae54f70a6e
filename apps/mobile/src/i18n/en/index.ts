import type { ErrorCode } from '@/api/schema.generated';
import { account, accountErrors } from './account';
import { chat, chatErrors } from './chat';
import { common, commonErrors } from './common';
import { home } from './home';
import { howToPlay } from './howToPlay';
import { leagueErrors, leagues } from './leagues';
import { operator, operatorErrors } from './operator';
import { pick, pickErrors } from './pick';
import { races } from './races';
import { ranking } from './ranking';
import { result } from './result';
import { statistics } from './statistics';

export const en = {
  account,
  chat,
  common,
  home,
  howToPlay,
  leagues,
  operator,
  pick,
  races,
  ranking,
  result,
  statistics,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...pickErrors,
    ...leagueErrors,
    ...chatErrors,
    ...operatorErrors,
  } satisfies Record<ErrorCode, string>,
};
