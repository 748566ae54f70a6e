import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LeagueProfile } from '@/api/schema.generated';
import { selectLeague } from '@/stores/selectedLeague';
import { spacing } from '@/theme';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Layout';

/** The league that is selected on mount comes first, so that its chip is in view. */
export function LeagueChips({ leagues, selectedId }: { leagues: LeagueProfile[]; selectedId: string }) {
  const [firstId] = useState(selectedId);
  const sortedLeagues = [
    ...leagues.filter(({ id }) => id === firstId),
    ...leagues.filter(({ id }) => id !== firstId),
  ];
  return (
    <Column style={styles.chips}>
      <ChipRow>
        {sortedLeagues.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => selectLeague(id)} />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
