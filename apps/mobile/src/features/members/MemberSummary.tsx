import { useTranslation } from 'react-i18next';
import type { LeagueMember } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { RowText } from '@/ui/ListRow';
import { useOwnUserId } from './useOwnUserId';

/** The content of a member's ListRow. */
export function MemberSummary({ member }: { member: LeagueMember }) {
  const { t } = useTranslation();
  const { describeMember } = useLeagueText();
  const isOwn = useOwnUserId() === member.userId;
  return (
    <>
      <RemoteAvatar name={member.pseudo} imagePath={member.avatarUrl} />
      <RowText
        title={isOwn ? t('leagues.members.you', { name: member.pseudo }) : member.pseudo}
        subtitle={describeMember(member)}
      />
    </>
  );
}
