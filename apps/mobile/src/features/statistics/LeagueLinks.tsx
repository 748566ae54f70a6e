import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/ui/ListRow';
import { type LeagueTarget, openHeadToHead, openHonours } from './navigation';

interface HonoursRowProps extends LeagueTarget {
  /** Called before navigating, so that a sheet can close. */
  onOpen?: () => void;
}

export function HonoursRow({ onOpen, ...target }: HonoursRowProps) {
  const { t } = useTranslation();
  function openScreen() {
    onOpen?.();
    openHonours(target);
  }
  return (
    <MenuRow
      icon="award"
      title={t('statistics.honours.title')}
      subtitle={t('statistics.honours.hint')}
      onPress={openScreen}
    />
  );
}

export function HeadToHeadRow(target: LeagueTarget & { userId: string }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="activity"
      title={t('statistics.headToHead.title')}
      subtitle={t('statistics.headToHead.hint')}
      onPress={() => openHeadToHead(target)}
    />
  );
}
