/** Creates a private league that `owner` owns and `members` have joined. */
export async function createLeague(owner, members = [], name = 'Les Grimpeurs') {
  const league = await owner.callApi('POST', '/leagues', { name });
  for (const member of members) await member.callApi('POST', '/leagues/join', { code: league.code });
  return { ...league, path: `/leagues/${league.id}`, invitePath: `/invite/${league.code}` };
}
