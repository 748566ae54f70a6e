import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/Messages';

/** `title` defaults to that of a search for a player. */
export function NoSearchMatch({ title, onClear }: { title?: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={title ?? t('pick.noMatchTitle')} message={t('leagues.noMatchMessage')}>
      <Button variant="secondary" label={t('common.clearSearch')} onPress={onClear} />
    </EmptyState>
  );
}
