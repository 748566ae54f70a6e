import { useTranslation } from 'react-i18next';
import type { ImportAction } from '@/api/schema.generated';
import { StatusLabel } from '@/ui/Labels';

const ACTIONS: ImportAction[] = ['create', 'update', 'none'];
const ACTION_COLORS = { create: 'success', update: 'info', none: 'textSecondary' } as const;

export function ActionLabel({ action }: { action: ImportAction }) {
  const { t } = useTranslation();
  return <StatusLabel color={ACTION_COLORS[action]} label={t(`operator.preview.actions.${action}`)} />;
}

/** Returns "19 added · 2 changed", or undefined without rows. */
export function useActionSummary(rows: { action: ImportAction }[] = []): string | undefined {
  const { t } = useTranslation();
  const parts = ACTIONS.flatMap((action) => {
    const count = rows.filter((row) => row.action === action).length;
    return count === 0 ? [] : [t(`operator.preview.actionCounts.${action}`, { count })];
  });
  return parts.join(' · ') || undefined;
}
