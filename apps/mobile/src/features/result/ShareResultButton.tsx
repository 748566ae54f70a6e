import { useTranslation } from 'react-i18next';
import type { RaceDetail, Stage } from '@/api/schema.generated';
import { useAdapters } from '@/device/adapters';
import { useRaceText } from '@/features/races/useRaceText';
import { formatStageMarks } from '@/game/stageMarks';
import { showNotice } from '@/stores/notices';
import { IconButton } from '@/ui/Button';
import { useResultText } from './useResultText';

export function ShareResultButton({ race, stage }: { race: RaceDetail; stage: Stage }) {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  const { getStageName } = useRaceText();
  const { headline, comparison } = useResultText(stage, race.category);

  function shareResult() {
    const lines = [
      t('statistics.share.heading', { race: race.name, stage: getStageName(stage.number) }),
      t(stage.jokerUsed ? 'statistics.share.jokerResult' : 'statistics.share.result', {
        headline: stage.pick ? headline : t('pick.missed'),
        points: t('common.points', { count: stage.playerPoints ?? 0 }),
      }),
      comparison,
      formatStageMarks(race.stages, stage.number),
      t('statistics.share.challenge'),
    ];
    shareSheet
      .shareText(lines.filter(Boolean).join('\n'))
      .catch(() => showNotice('error', t('statistics.share.failed')));
  }

  return <IconButton icon="share" label={t('statistics.share.action')} onPress={shareResult} />;
}
