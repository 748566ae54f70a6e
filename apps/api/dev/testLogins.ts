export const TEST_LOGINS = {
  player: { email: 'player@dossard.test', pseudo: 'Lucie_R', label: 'Player' },
  owner: { email: 'owner@dossard.test', pseudo: 'Maelle', label: 'League owner' },
  manager: { email: 'manager@dossard.test', pseudo: 'Bastien_G', label: 'Partner manager' },
  operator: { email: 'operator@dossard.test', pseudo: 'Commissaire', label: 'Operator' },
};

/** Without the demo, only the operator's account exists. */
export function listTestLogins(hasDemo: boolean): { email: string; label: string }[] {
  const logins = hasDemo ? Object.values(TEST_LOGINS) : [TEST_LOGINS.operator];
  return logins.map(({ email, label }) => ({ email, label }));
}
