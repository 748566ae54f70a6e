import type { Context } from '../../src/dependencies.ts';
import { checkAccess } from '../../src/http/access.ts';
import { foldText } from '../../src/rules/text.ts';
import { setRole, updateProfile } from '../../src/services/profiles.ts';
import { findAccountByToken, type Player } from '../../src/services/sessions.ts';
import { signInVerifiedEmail } from '../../src/services/signIn.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoSeason } from './season.ts';

export const DEMO_PSEUDOS = `
  Théo_B Camille Gruppetto Inès_V Hugo73 Margaux FlammeRouge Yanis Chloé_D Baroudeur Antoine_L Salomé
  Pieter_VDB Noémie Bidon_Collé Romain38 Giulia Tom_H Échappée Karim Elsa_M Lanterne Mathis Sofie_K
  Grand_Plateau Jules_P Anaïs Pavé59 Marco_T Léonie Chasse_Patate Oscar Manon_F Ventoux84 Iker Zoé_C
  Musette Gaspard Freya Bordure Nico_S Capucine Tourmalet Liam_OB Agathe Danseuse Erwan29 Marta_G
  Poisson_Pilote Basile Hanna_W Braquet Clément_A Romane Izoard Sam_Rides`
  .trim()
  .split(/\s+/);

async function createPlayer(
  context: Context,
  { email, pseudo }: { email: string; pseudo: string },
): Promise<Player> {
  const { token, profile } = await signInVerifiedEmail(context, email, 'en');
  await updateProfile(context, profile.id, { pseudo });
  return checkAccess('player', await findAccountByToken(context, token));
}

export async function createOperator(context: Context): Promise<Player> {
  const player = await createPlayer(context, TEST_LOGINS.operator);
  await setRole(context.db, TEST_LOGINS.operator.email, 'operator');
  return { ...player, role: 'operator' };
}

export async function createPlayers(context: Context): Promise<Pick<DemoSeason, 'players' | 'logins'>> {
  const logins = {
    operator: await createOperator(context),
    manager: await createPlayer(context, TEST_LOGINS.manager),
    owner: await createPlayer(context, TEST_LOGINS.owner),
    player: await createPlayer(context, TEST_LOGINS.player),
  };
  const players = Object.values(logins);
  for (const pseudo of DEMO_PSEUDOS) {
    players.push(await createPlayer(context, { email: `${foldText(pseudo)}@dossard.test`, pseudo }));
  }
  return { players, logins };
}
