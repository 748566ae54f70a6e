import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import { QueryFallback } from '@/features/common/QueryFallback';
import { HowToPlayButton } from '@/features/howToPlay/HowToPlayButton';
import { Jersey } from '@/ui/artwork/Jersey';
import { EmptyState } from '@/ui/Messages';
import { Skeleton } from '@/ui/Skeleton';

/** What a ranking shows while it has no race: the calendar is loading, failed to load, or is empty. */
export function NoRanking() {
  const { t } = useTranslation();
  const racesQuery = useRaces();
  if (!racesQuery.data) return <QueryFallback query={racesQuery} skeleton={<Skeleton cardHeight={152} />} />;
  return (
    <EmptyState
      title={t('ranking.emptyTitle')}
      message={t('ranking.emptyMessage')}
      artwork={<Jersey color="yellow" size={88} />}
    >
      <HowToPlayButton />
    </EmptyState>
  );
}
