import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refetchActiveQueries } from '@/api/queryClient';
import { useRaces } from '@/api/races';
import type { Race } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { HowToPlayButton } from '@/features/howToPlay/HowToPlayButton';
import { RaceSheet } from '@/features/races/RaceSheet';
import { usePeriodChoice } from '@/features/ranking/PeriodPicker';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { PageTitle } from '@/ui/Labels';
import { Row } from '@/ui/Layout';
import { EmptyState } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';

function RaceChip({ race, onSelect }: { race: Race; onSelect: (raceId: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row inset style={styles.chipRow}>
      <Chip label={race.name} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      <RaceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} selectedId={race.id} onSelect={onSelect} />
    </Row>
  );
}

function NoRace() {
  const { t } = useTranslation();
  const racesQuery = useRaces();
  if (!racesQuery.data) return <QueryFallback query={racesQuery} />;
  return (
    <EmptyState title={t('statistics.noRaceTitle')} message={t('statistics.noRaceMessage')}>
      <HowToPlayButton />
    </EmptyState>
  );
}

interface RaceScopedScreenProps {
  title: string;
  label: string;
  action?: ReactNode;
  /** Defaults to the current race. */
  initialRaceId: string | undefined;
  renderContent: (race: Race) => ReactNode;
}

/** A scrolling screen about one race, which the player can change. */
export function RaceScopedScreen({
  title,
  label,
  action,
  initialRaceId,
  renderContent,
}: RaceScopedScreenProps) {
  const choice = usePeriodChoice(initialRaceId);
  return (
    <Screen label={label} action={action}>
      <ScrollContent onRefresh={refetchActiveQueries}>
        <PageTitle title={title} />
        {choice && <RaceChip race={choice.race} onSelect={choice.selectRace} />}
        {choice ? renderContent(choice.race) : <NoRace />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ chipRow: { paddingBottom: spacing.md } });
