import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type ApiErrorCode, getErrorCode } from '@/api/errors';
import { useLeague } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { LeagueChat } from '@/features/chat/LeagueChat';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Screen } from '@/features/common/Screen';
import { useShareInvite } from '@/features/invites/useShareInvite';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { MemberList } from '@/features/members/MemberList';
import { formatUnreadCount, type LeagueTab, listLeagueTabs } from '@/game/leagues';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { Text } from '@/ui/Text';
import { LeagueMenu } from './LeagueMenu';
import { LeagueRanking } from './LeagueRanking';
import { LeagueSettings } from './LeagueSettings';

/** After one of these the cached league must not be shown. */
const ACCESS_ERROR_CODES: ApiErrorCode[] = ['not_found', 'not_member', 'banned'];
/** The longest name that fits one line of a 320-point screen at the title size. */
const MAX_LARGE_NAME_LENGTH = 15;

function LeagueTitle({ league }: { league: League }) {
  const isLarge = league.logoUrl === null && league.name.length <= MAX_LARGE_NAME_LENGTH;
  return (
    <Row inset gap="md">
      {league.logoUrl !== null && <RemoteAvatar name={league.name} imagePath={league.logoUrl} size={40} />}
      <Column fill>
        <Text role="heading" variant={isLarge ? 'title' : 'heading'} numberOfLines={2}>
          {league.name}
        </Text>
      </Column>
      <LeagueMenu league={league} />
    </Row>
  );
}

interface LeagueDetailProps {
  league: League;
  tab: string | undefined;
  onSelectTab: (tab: LeagueTab) => void;
}

function LeagueDetail({ league, tab, onSelectTab }: LeagueDetailProps) {
  const { t } = useTranslation();
  const { describeLeague } = useLeagueText();
  const shareInvite = useShareInvite(league);
  const tabs = listLeagueTabs(league);
  const selectedTab = tabs.find((value) => value === tab) ?? 'ranking';

  function describeTab(value: LeagueTab) {
    const label = t(`leagues.tabs.${value}`);
    const count = value === 'chat' && selectedTab !== 'chat' ? league.unreadCount : 0;
    if (count === 0) return { value, label };
    return {
      value,
      label: `${label}·${formatUnreadCount(count)}`,
      accessibilityLabel: `${label}, ${t('leagues.unread', { count })}`,
    };
  }

  return (
    <Screen
      label={describeLeague(league)}
      action={<IconButton icon="share" label={t('leagues.invite.share')} onPress={shareInvite} />}
    >
      <LeagueTitle league={league} />
      <SegmentedTabs tabs={tabs.map(describeTab)} selectedValue={selectedTab} onSelect={onSelectTab} />
      {selectedTab === 'ranking' && <LeagueRanking league={league} />}
      {selectedTab === 'chat' && <LeagueChat league={league} />}
      {selectedTab === 'members' && <MemberList league={league} />}
      {selectedTab === 'settings' && <LeagueSettings league={league} />}
    </Screen>
  );
}

/** An unknown `tab`, or one that the player's role lacks, shows the ranking. */
export function LeagueScreen({ leagueId, tab }: { leagueId: string; tab?: string }) {
  const leagueQuery = useLeague(leagueId);

  function selectTab(value: LeagueTab) {
    router.setParams({ tab: value });
    // A tab reloads its content on opening, and the header's member count must agree with it.
    void leagueQuery.refetch();
  }

  if (!leagueQuery.data || ACCESS_ERROR_CODES.includes(getErrorCode(leagueQuery.error)))
    return <FallbackScreen query={leagueQuery} />;
  return <LeagueDetail league={leagueQuery.data} tab={tab} onSelectTab={selectTab} />;
}
