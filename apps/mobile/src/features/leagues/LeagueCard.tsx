import type { ReactNode } from 'react';
import type { LeagueProfile } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useLeagueText } from './useLeagueText';

interface LeagueCardProps {
  league: LeagueProfile;
  isMain?: boolean;
  /** Shown under the description. */
  children?: ReactNode;
}

export function LeagueCard({ league, isMain = false, children }: LeagueCardProps) {
  const { describeLeague } = useLeagueText();
  return (
    <Card isMain={isMain} role="group" aria-label={league.name}>
      <Row gap="md">
        <RemoteAvatar name={league.name} imagePath={league.logoUrl} size={56} />
        <Column fill>
          <Text role="heading" variant="heading">
            {league.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeLeague(league)}
          </Text>
        </Column>
      </Row>
      {league.description !== null && <Text>{league.description}</Text>}
      {children}
    </Card>
  );
}
