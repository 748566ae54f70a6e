import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createPrivateLeague, leaveLeague, listPseudos } from '../support/leagues.ts';
import { signInPlayer, signInPlayers } from '../support/players.ts';

const context = setUpTestContext();

async function createOwnedLeague() {
  const [owner, member] = await signInPlayers(context, ['Anna', 'Boris']);
  const league = await createPrivateLeague([owner, member]);
  return { owner, member, league, path: `/leagues/${league.id}` };
}

describe('the owner', () => {
  it('renames the league', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await owner.patch(path).send({ name: 'Gruppetto' });

    expect((await member.get(path)).body.name).toBe('Gruppetto');
  });

  it('clears the description with an empty text', async () => {
    const { owner, path } = await createOwnedLeague();
    await owner.patch(path).send({ description: 'Two\nlines' }).expect(200);

    const response = await owner.patch(path).send({ description: ' ' });

    expect(response.body.description).toBeNull();
  });

  it.each(['name', 'description'])('cannot put a slur in the %s', async (fieldName) => {
    const { owner, path } = await createOwnedLeague();

    const response = await owner.patch(path).send({ [fieldName]: 'Slut league' });

    expect(response.body.error).toMatchObject({ code: 'offensive_text', details: { fieldName } });
  });

  it('removes a member', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await owner.delete(`${path}/members/${member.id}`);

    expect((await member.get(path)).body.error.code).toBe('not_member');
  });

  it('cannot leave', async () => {
    const { owner, path } = await createOwnedLeague();

    const response = await owner.post(`${path}/leave`);

    expect(response.body.error.code).toBe('owner_cannot_leave');
  });

  it('cannot remove themselves', async () => {
    const { owner, path } = await createOwnedLeague();

    const response = await owner.delete(`${path}/members/${owner.id}`);

    expect(response.body.error.code).toBe('member_protected');
  });

  it('becomes an ordinary member by transferring ownership', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await owner.put(`${path}/owner`).send({ userId: member.id });

    expect((await owner.get(`${path}/members`)).body.entries).toMatchObject([
      { pseudo: 'Anna', role: 'member' },
      { pseudo: 'Boris', role: 'owner' },
    ]);
  });

  it('cannot transfer ownership to a non-member', async () => {
    const { owner, path } = await createOwnedLeague();
    const nonMember = await signInPlayer(context);

    const response = await owner.put(`${path}/owner`).send({ userId: nonMember.id });

    expect(response.body.error.code).toBe('target_not_member');
  });

  it('deletes the league for every member', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await owner.delete(path);

    expect((await member.get('/leagues')).body.leagues).toEqual([]);
  });
});

describe('an ordinary member', () => {
  it('no longer counts after leaving', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await member.post(`${path}/leave`);

    expect((await owner.get(path)).body.memberCount).toBe(1);
  });

  it('is refused every administration route', async () => {
    const { owner, member, path } = await createOwnedLeague();

    const responses = await Promise.all([
      member.patch(path).send({ name: 'Gruppetto' }),
      member.delete(path),
      member.post(`${path}/code`),
      member.put(`${path}/owner`).send({ userId: member.id }),
      member.delete(`${path}/members/${owner.id}`),
      member.get(`${path}/bans`),
      member.put(`${path}/bans/${owner.id}`),
      member.delete(`${path}/bans/${owner.id}`),
      member.put(`${path}/logo`).send({ base64: 'AAAA' }),
      member.delete(`${path}/logo`),
    ]);

    expect(new Set(responses.map(({ body }) => body.error?.code))).toEqual(new Set(['forbidden']));
  });
});

describe('a ban', () => {
  it('prevents rejoining', async () => {
    const { owner, member, league, path } = await createOwnedLeague();
    await owner.put(`${path}/bans/${member.id}`).expect(204);

    const response = await member.post('/leagues/join').send({ code: league.code });

    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe('banned');
  });

  it('applies to a player who has already left', async () => {
    const { owner, member, league, path } = await createOwnedLeague();
    await leaveLeague(member, league);

    await owner.put(`${path}/bans/${member.id}`);

    expect(listPseudos((await owner.get(`${path}/bans`)).body)).toEqual(['Boris']);
  });

  it('does not apply to a player who never joined', async () => {
    const { owner, path } = await createOwnedLeague();
    const nonMember = await signInPlayer(context);

    const response = await owner.put(`${path}/bans/${nonMember.id}`);

    expect(response.body.error.code).toBe('target_not_member');
  });

  it('lowers the member count once when repeated', async () => {
    const { owner, member, path } = await createOwnedLeague();

    await owner.put(`${path}/bans/${member.id}`).expect(204);
    await owner.put(`${path}/bans/${member.id}`).expect(204);

    expect((await owner.get(path)).body.memberCount).toBe(1);
  });

  it('allows rejoining once lifted', async () => {
    const { owner, member, league, path } = await createOwnedLeague();
    await owner.put(`${path}/bans/${member.id}`).expect(204);
    await owner.delete(`${path}/bans/${member.id}`).expect(204);

    const response = await member.post('/leagues/join').send({ code: league.code });

    expect(response.status).toBe(200);
  });
});
