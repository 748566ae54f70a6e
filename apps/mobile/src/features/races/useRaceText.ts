import { useTranslation } from 'react-i18next';
import type { Race, Stage } from '@/api/schema.generated';
import { formatStageTowns } from '@/game/stages';
import { useFormat } from '@/i18n/useFormat';

export function useRaceText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  /** Returns "Stage 14" or "Prologue". */
  function getStageName(stageNumber: number): string {
    return stageNumber === 0 ? t('races.prologue') : t('races.stage', { number: stageNumber });
  }

  /** Returns the stage's towns, or its name when it has none. */
  function getStageTitle(stage: Pick<Stage, 'number' | 'startTown' | 'finishTown'>): string {
    return formatStageTowns(stage) ?? getStageName(stage.number);
  }

  /** Returns "Stage 14 · Pau – Pla d’Adet". */
  function getStageHeading(stage: Pick<Stage, 'number' | 'startTown' | 'finishTown'>): string {
    return [getStageName(stage.number), formatStageTowns(stage)].filter(Boolean).join(' · ');
  }

  /** Returns "Mountain · 152 km". */
  function describeTerrain({ type, distanceKm }: Pick<Stage, 'type' | 'distanceKm'>): string {
    return `${t(`races.stageTypes.${type}`)} · ${t('races.distance', { distance: distanceKm })}`;
  }

  function formatRaceDates({ startDate, endDate }: Pick<Race, 'startDate' | 'endDate'>): string {
    if (startDate === null || endDate === null) return t('races.datesUnknown');
    return [...new Set([startDate, endDate])].map((date) => formatDate(date, 'dayMonth')).join(' – ');
  }

  return { getStageName, getStageTitle, getStageHeading, describeTerrain, formatRaceDates };
}
