import { useTranslation } from 'react-i18next';
import type { Race } from '@/api/schema.generated';
import { openRace } from '@/features/common/navigation';
import { Jersey } from '@/ui/artwork/Jersey';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/Messages';

/** The state of a league's statistics before the first result of `race`. */
export function UnscoredRace({ race, title, message }: { race: Race; title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={title} message={message} artwork={<Jersey color={race.jerseyColors.gc} size={88} />}>
      <Button label={t('statistics.openRace')} onPress={() => openRace(race.id)} />
    </EmptyState>
  );
}
