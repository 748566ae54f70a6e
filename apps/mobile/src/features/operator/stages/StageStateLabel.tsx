import { useTranslation } from 'react-i18next';
import type { StageState } from '@/game/operator/stages';
import type { ColorName } from '@/theme';
import type { IconName } from '@/ui/Icon';
import { StatusLabel } from '@/ui/Labels';

const STATE_STYLES: Record<StageState, { icon: IconName; color: ColorName }> = {
  open: { icon: 'unlock', color: 'textSecondary' },
  awaitingResult: { icon: 'clock', color: 'danger' },
  scoring: { icon: 'loader', color: 'info' },
  provisional: { icon: 'alert-triangle', color: 'accentText' },
  scored: { icon: 'check', color: 'success' },
  cancelled: { icon: 'slash', color: 'textSecondary' },
};

export function StageStateLabel({ state }: { state: StageState }) {
  const { t } = useTranslation();
  return <StatusLabel {...STATE_STYLES[state]} label={t(`operator.stage.states.${state}`)} />;
}
