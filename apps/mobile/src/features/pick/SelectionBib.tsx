import type { Selection } from '@/api/schema.generated';
import { RiderBib } from '@/ui/artwork/RiderBib';

export function SelectionBib({ selection: { bib, team } }: { selection: Pick<Selection, 'bib' | 'team'> }) {
  return <RiderBib text={String(bib ?? team.code)} teamColor={team.color} />;
}
