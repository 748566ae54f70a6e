import { useTranslation } from 'react-i18next';
import type { LeagueSummary } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { formatUnreadCount } from '@/game/leagues';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { openLeague } from './navigation';
import { useLeagueText } from './useLeagueText';

export function LeagueRow({ league }: { league: LeagueSummary }) {
  const { t } = useTranslation();
  const { id, name, logoUrl, unreadCount } = league;
  const standing = useLeagueText().describeStanding(league);
  const unreadText = unreadCount > 0 && t('leagues.unread', { count: unreadCount });
  return (
    <ListRow
      aria-label={[name, standing, unreadText].filter(Boolean).join(', ')}
      onPress={() => openLeague(id)}
    >
      <RemoteAvatar name={name} imagePath={logoUrl} size={38} />
      <RowText title={name} subtitle={standing} />
      {unreadCount > 0 && (
        <Row gap="xs">
          <Icon name="message-circle" size={15} />
          <Text variant="captionStrong">{formatUnreadCount(unreadCount)}</Text>
        </Row>
      )}
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}
