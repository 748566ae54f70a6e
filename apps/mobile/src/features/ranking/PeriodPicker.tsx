import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRaces } from '@/api/races';
import type { RankingPeriod } from '@/api/rankings';
import type { JerseyColor, Race } from '@/api/schema.generated';
import { RaceSheet } from '@/features/races/RaceSheet';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

export interface PeriodChoice {
  race: Race;
  period: RankingPeriod;
  /** The colour of the leader's jersey. */
  jerseyColor: JerseyColor;
  selectRace: (raceId: string) => void;
  selectSeason: () => void;
}

/** Holds the race or season that a ranking shows, by default the current race. It is undefined without any race. */
export function usePeriodChoice(initialRaceId?: string): PeriodChoice | undefined {
  const { data } = useRaces();
  const [{ raceId, isSeason }, setChoice] = useState({ raceId: initialRaceId, isSeason: false });
  const race =
    data?.races.find(({ id }) => id === raceId) ?? data?.races.find(({ id }) => id === data.currentRaceId);
  if (!race) return undefined;
  return {
    race,
    period: isSeason ? { season: race.year } : { raceId: race.id },
    jerseyColor: isSeason ? 'yellow' : race.jerseyColors.gc,
    selectRace: (id) => setChoice({ raceId: id, isSeason: false }),
    selectSeason: () => setChoice({ raceId: race.id, isSeason: true }),
  };
}

export function PeriodPicker({
  choice: { race, period, selectRace, selectSeason },
  trailing,
}: {
  choice: PeriodChoice;
  /** An IconButton at the end of the row. */
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSeason = period.raceId === undefined;
  return (
    <Row inset style={styles.row}>
      <Chip
        label={race.name}
        trailingIcon="chevron-down"
        isSelected={!isSeason}
        onPress={() => (isSeason ? selectRace(race.id) : setIsSheetOpen(true))}
      />
      <Row>
        <Chip label={t('ranking.season', { year: race.year })} isSelected={isSeason} onPress={selectSeason} />
      </Row>
      {trailing && <Row style={styles.trailing}>{trailing}</Row>}
      <RaceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedId={race.id}
        onSelect={selectRace}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  trailing: { marginLeft: 'auto', marginRight: -spacing.md },
});
