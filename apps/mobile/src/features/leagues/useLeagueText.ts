import { useTranslation } from 'react-i18next';
import type { LeagueMember, LeagueProfile, LeagueSummary } from '@/api/schema.generated';
import { describeLeaderGap } from '@/game/leagues';
import { useFormat } from '@/i18n/useFormat';

export function useLeagueText() {
  const { t } = useTranslation();
  const { formatDate, formatOrdinal } = useFormat();

  /** Returns "Private · 9 members". */
  function describeLeague({ type, memberCount }: LeagueProfile): string {
    return `${t(`leagues.types.${type}`)} · ${t('leagues.memberCount', { count: memberCount })}`;
  }

  /** Returns "2nd of 9 · 6 points behind Maelle", or the league's type and size before the first result. */
  function describeStanding(league: LeagueSummary): string {
    const { standing, memberCount } = league;
    if (!standing) return describeLeague(league);
    const { rank } = standing.ownEntry;
    if (rank === null)
      return `${t('ranking.unranked')} · ${t('leagues.memberCount', { count: memberCount })}`;
    const { key, count } = describeLeaderGap(standing);
    const position = t('leagues.standing.rank', { rank: formatOrdinal(rank), total: memberCount });
    return `${position} · ${t(key, { count, name: standing.leader.pseudo })}`;
  }

  /** Returns "Owner · joined 3 Jul 2030". */
  function describeMember({ role, joinedAt }: LeagueMember): string {
    return t('leagues.members.since', {
      role: t(`leagues.members.roles.${role}`),
      date: formatDate(joinedAt, 'dayMonthYear'),
    });
  }

  return { describeLeague, describeStanding, describeMember };
}
