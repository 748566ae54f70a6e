interface Starter {
  abandonedAtStage: number | null;
}

export function isEligible({ abandonedAtStage }: Starter, stageNumber: number): boolean {
  return abandonedAtStage === null || stageNumber < abandonedAtStage;
}

/** Returns the stage at which a team lost its last rider, or null while it has one. */
export function findTeamAbandonStage(riders: Starter[]): number | null {
  const stageNumbers = riders.flatMap(({ abandonedAtStage }) => abandonedAtStage ?? []);
  return stageNumbers.length === riders.length ? Math.max(...stageNumbers) : null;
}
