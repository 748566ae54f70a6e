import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/ui/ListRow';
import { type LeagueTarget, openHeadToHead, openHonours } from './navigation';

interface LeagueLinkProps extends LeagueTarget {
  /** Called before navigating, so that a sheet can close. */
  onOpen?: () => void;
}

export function HonoursRow({ onOpen, ...target }: LeagueLinkProps) {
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

export function HeadToHeadRow({ onOpen, ...target }: LeagueLinkProps & { userId: string }) {
  const { t } = useTranslation();
  function openScreen() {
    onOpen?.();
    openHeadToHead(target);
  }
  return (
    <MenuRow
      icon="activity"
      title={t('statistics.headToHead.title')}
      subtitle={t('statistics.headToHead.hint')}
      onPress={openScreen}
    />
  );
}
