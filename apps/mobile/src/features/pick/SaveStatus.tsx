import { useTranslation } from 'react-i18next';
import { StatusLabel } from '@/ui/Labels';

const APPEARANCES = {
  saved: { icon: 'check', color: 'success' },
  queued: { icon: 'clock', color: 'accentText' },
  ineligible: { icon: 'alert-triangle', color: 'danger' },
} as const;

export function SaveStatus({ status }: { status: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  return <StatusLabel label={t(`pick.statuses.${status}`)} {...APPEARANCES[status]} />;
}
