import { useTranslation } from 'react-i18next';
import type { Race } from '@/api/schema.generated';
import { Jersey } from '@/ui/artwork/Jersey';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RaceStatusLabel } from './RaceStatusLabel';
import { useRaceText } from './useRaceText';

/** The content of a race's list row. */
export function RaceSummary({ race }: { race: Race }) {
  const { t } = useTranslation();
  const { formatRaceDates } = useRaceText();
  const schedule =
    race.stageCount === 0
      ? formatRaceDates(race)
      : `${formatRaceDates(race)} ${race.year} · ${t('races.stageCount', { count: race.stageCount })}`;
  return (
    <>
      <Jersey color={race.jerseyColors.gc} size={44} />
      <Column fill>
        <RaceStatusLabel status={race.status} />
        <Text variant="heading">{race.name}</Text>
        <Text variant="caption" color="textSecondary">
          {schedule}
        </Text>
      </Column>
    </>
  );
}
