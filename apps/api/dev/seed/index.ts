import { createContext, type Dependencies } from '../../src/dependencies.ts';
import { getLastPlayerKey } from '../../src/services/players.ts';
import { setRole, updateProfile } from '../../src/services/profiles.ts';
import { signInVerifiedEmail } from '../../src/services/signIn.ts';

const OPERATOR_EMAIL = 'operator@dossard.test';

export async function seedIfEmpty(dependencies: Dependencies): Promise<void> {
  if ((await getLastPlayerKey(dependencies.db)) > 0) return;
  const context = createContext(dependencies);
  const { profile } = await signInVerifiedEmail(context, OPERATOR_EMAIL, 'en');
  await updateProfile(context, profile.id, { pseudo: 'Commissaire' });
  await setRole(context.db, OPERATOR_EMAIL, 'operator');
}
