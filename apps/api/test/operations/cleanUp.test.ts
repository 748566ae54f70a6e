import { expect, it } from 'vitest';
import { sessions, signInCodes } from '../../src/db/schema/accounts.ts';
import { DAY_MS } from '../../src/rules/time.ts';
import { setUpTestContext } from '../support/context.ts';
import { runScheduledTasks } from '../support/jobs.ts';
import { signInAccount } from '../support/players.ts';
import { requestCode } from '../support/signIn.ts';

const context = setUpTestContext();

it('deletes expired sessions only', async () => {
  await signInAccount(context);
  context.clock.advanceTime(1);
  const newerAccount = await signInAccount(context);
  context.clock.advanceTime(180 * DAY_MS - 1);

  await runScheduledTasks(context);

  expect(await context.db.select().from(sessions)).toMatchObject([{ userId: newerAccount.id }]);
});

it('deletes sign-in codes once they no longer count towards a limit', async () => {
  await requestCode(context, 'older@example.org');
  context.clock.advanceTime(1);
  await requestCode(context, 'newer@example.org');
  context.clock.advanceTime(DAY_MS - 1);

  await runScheduledTasks(context);

  expect(await context.db.select().from(signInCodes)).toMatchObject([{ email: 'newer@example.org' }]);
});
