import { useTranslation } from 'react-i18next';
import type { PickState } from '@/game/saves';
import { Banner } from '@/ui/Messages';

export function IneligibleWarning({ pickState }: { pickState: PickState }) {
  const { t } = useTranslation();
  if (pickState.status !== 'ineligible') return null;
  return (
    <Banner
      icon="alert-triangle"
      color="danger"
      message={t('pick.ineligibleWarning', { name: pickState.selection.name })}
    />
  );
}
