import sharp from 'sharp';
import { expect, it } from 'vitest';
import { entryBlocks, rankBlocks } from '../../src/db/schema/scores.ts';
import { blockPlayer, postMessage } from '../support/chat.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { createLeagueWithRace, createPartnerLeague, spendMalus } from '../support/leagues.ts';
import { registerDevice } from '../support/notifications.ts';
import { assertSuccess, pickRider, scoreStage } from '../support/races.ts';
import { requestCode } from '../support/signIn.ts';

const context = setUpTestContext();

/** Returns `table.column` for each foreign key to `profiles` whose `confdeltype` is one of `actionCodes`. */
async function listReferences(actionCodes) {
  const { rows } = await context.pool.query(
    `select conrelid::regclass || '.' || attname as name
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'profiles'::regclass and confdeltype = any($1)`,
    [actionCodes],
  );
  return rows.map(({ name }) => name).sort();
}

/** Returns the tables, the job queue's included, in which a row's text matches `pattern`. */
async function listTablesMatching(pattern) {
  const { rows: tables } = await context.pool.query(
    `select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker') order by 2`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await context.pool.query(
      `select from ${schemaname}.${tablename} as entry where entry::text ~* $1`,
      [pattern],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Anna has used every feature that stores something about her. */
async function createActivePlayer() {
  const { anna, boris, league, stage, riders } = await createLeagueWithRace(context);
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'yellow' } })
    .png()
    .toBuffer();
  const { body: profile } = await anna
    .put('/me/avatar')
    .send({ base64: image.toString('base64') })
    .expect(200);
  await requestCode(context, anna.email).expect(204);
  await anna
    .post('/auth/apple')
    .send({ identityToken: anna.email, nonce: 'nonce', authorizationCode: 'apple-code' })
    .expect(200);
  await registerDevice(anna, 'device-token').expect(204);
  await createPartnerLeague(context, [boris, anna]);
  await pickRider(anna, stage, riders[0]);
  await spendMalus(anna, league, stage, boris);
  await postMessage(context, anna, league);
  await blockPlayer(boris, anna);
  await boris
    .post('/reports')
    .send({ kind: 'player', targetId: anna.id, reason: 'spam' })
    .expect(assertSuccess);
  await scoreStage(context, stage, riders);
  return { ...anna, avatarUrl: profile.avatarUrl };
}

async function deleteAccount(player) {
  await player.delete('/account').expect(204);
  await runJobs(context);
}

it('deletes or anonymises every row that refers to a profile', async () => {
  const references = {
    deleted: await listReferences(['c']),
    anonymised: await listReferences(['n']),
    other: await listReferences(['a', 'r', 'd']),
  };

  expect(references).toEqual({
    deleted: [
      'announced_withdrawals.player_key',
      'blocks.blocked_key',
      'blocks.blocker_key',
      'failed_invite_attempts.player_key',
      'former_members.player_key',
      'identities.user_id',
      'jersey_picks.player_key',
      'jokers.player_key',
      'league_bans.player_key',
      'memberships.player_key',
      'muted_races.player_key',
      'notification_preferences.player_key',
      'picks.player_key',
      'player_badges.player_key',
      'push_devices.player_key',
      'reactions.player_key',
      'read_markers.player_key',
      'reports.user_id',
      'sessions.user_id',
    ],
    anonymised: [
      'audit_records.operator_id',
      'messages.author_key',
      'reports.operator_id',
      'reports.reporter_key',
      'tokens.owner_key',
      'tokens.target_key',
    ],
    other: [],
  });
});

it("leaves the player's id, address, pseudo and tokens in no table", async () => {
  const anna = await createActivePlayer();
  const pattern = [anna.id, anna.email, '\\mAnna\\M', 'device-token', 'apple-code'].join('|');
  const tablesBefore = await listTablesMatching(pattern);

  await deleteAccount(anna);

  expect(tablesBefore).toEqual([
    'identities',
    'profiles',
    'push_devices',
    'reports',
    'sessions',
    'sign_in_codes',
  ]);
  expect(await listTablesMatching(pattern)).toEqual([]);
});

it("leaves the player's key in no stored ranking", async () => {
  await deleteAccount(await createActivePlayer());

  const blocks = [
    ...(await context.db.select().from(rankBlocks)),
    ...(await context.db.select().from(entryBlocks)),
  ];

  // The operator has key 1, Anna had 2, and Boris and Chloe have 3 and 4.
  expect(new Set(blocks.flatMap(({ playerKeys }) => [...playerKeys]))).toEqual(new Set([1, 3, 4]));
});

it("deletes the player's avatar", async () => {
  const anna = await createActivePlayer();

  await deleteAccount(anna);

  expect((await anna.get(anna.avatarUrl)).status).toBe(404);
});
