import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RiderStatistics } from '@/api/schema.generated';
import { useRiderStatistics } from '@/api/statistics';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { PageTitle, StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { RadioRow, RowText } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { Sheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { RiderRecord } from './RiderRecord';
import { useRiderText } from './useRiderText';

type EnteredRace = RiderStatistics['races'][number];

interface RaceFilterProps {
  races: EnteredRace[];
  /** Undefined for all races. */
  selectedRace: EnteredRace | undefined;
  onSelect: (raceId: string | undefined) => void;
}

function RaceFilter({ races, selectedRace, onSelect }: RaceFilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRace(raceId: string | undefined) {
    onSelect(raceId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={selectedRace?.name ?? t('statistics.rider.allRaces')}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('ranking.chooseRace')}>
        <RadioRow isSelected={!selectedRace} onPress={() => selectRace(undefined)}>
          <RowText title={t('statistics.rider.allRaces')} />
        </RadioRow>
        {races.map(({ id, name, year, team }) => (
          <RadioRow key={id} isSelected={id === selectedRace?.id} onPress={() => selectRace(id)}>
            <RowText title={name} subtitle={`${year} · ${team.name}`} />
          </RadioRow>
        ))}
      </Sheet>
    </>
  );
}

export function RiderScreen({ riderId, initialRaceId }: { riderId: string; initialRaceId?: string }) {
  const { t } = useTranslation();
  const { describeAffiliation } = useRiderText();
  const [raceId, setRaceId] = useState(initialRaceId);
  const statisticsQuery = useRiderStatistics(riderId, raceId);
  const statistics = statisticsQuery.data;
  if (!statistics) return <FallbackScreen query={statisticsQuery} />;

  const { rider, races } = statistics;
  const race = races.find(({ id }) => id === raceId);
  const abandonedAtStage = race?.abandonedAtStage ?? null;
  const startEntry = race ?? { bib: null, team: rider.team };
  return (
    <Screen label={t(rider.category === 'women' ? 'pick.rider_women' : 'pick.rider')}>
      <ScrollContent onRefresh={statisticsQuery.refetch}>
        <PageTitle
          title={rider.name}
          subtitle={describeAffiliation(startEntry.team.name, rider.nationality)}
        />
        <Column inset gap="sm" style={styles.filter}>
          <Row justify="space-between">
            <RaceFilter races={races} selectedRace={race} onSelect={setRaceId} />
            <SelectionBib selection={startEntry} />
          </Row>
          {abandonedAtStage !== null && (
            <StatusLabel color="danger" label={t('pick.out', { number: abandonedAtStage })} />
          )}
        </Column>
        {statisticsQuery.isPlaceholderData ? (
          <Skeleton cardHeight={152} />
        ) : (
          <RiderRecord
            statistics={statistics}
            onShowAllRaces={race && races.length > 1 ? () => setRaceId(undefined) : undefined}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: spacing.md } });
