export async function getBadge(player, code) {
  const response = await player.get('/me/badges').expect(200);
  return response.body.badges.find((badge) => badge.code === code);
}

export async function listNewCodes(player) {
  return (await player.get('/me/badges/new').expect(200)).body.codes;
}
