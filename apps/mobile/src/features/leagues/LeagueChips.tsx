import { StyleSheet } from 'react-native';
import { selectLeague } from '@/stores/selectedLeague';
import { spacing } from '@/theme';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Layout';

export function LeagueChips({
  leagues,
  selectedId,
}: {
  leagues: { id: string; name: string }[];
  selectedId: string;
}) {
  return (
    <Column style={styles.chips}>
      <ChipRow>
        {leagues.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => selectLeague(id)} />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
