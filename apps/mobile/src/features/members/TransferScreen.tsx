import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLeague } from '@/api/leagues';
import type { LeagueMember } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { InviteCard } from '@/features/invites/InviteCard';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { ListRow, RadioRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { MemberSearch } from './MemberSearch';
import { MemberSummary } from './MemberSummary';
import { TransferDialog } from './TransferDialog';

function OwnerPicker({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const [newOwner, setNewOwner] = useState<LeagueMember>();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectMember(member: LeagueMember) {
    Keyboard.dismiss();
    setNewOwner(member);
  }

  function renderMember(member: LeagueMember) {
    const summary = <MemberSummary member={member} />;
    if (member.role === 'owner') return <ListRow>{summary}</ListRow>;
    return (
      <RadioRow isSelected={member.userId === newOwner?.userId} onPress={() => selectMember(member)}>
        {summary}
      </RadioRow>
    );
  }

  return (
    <>
      <MemberSearch leagueId={leagueId} renderMember={renderMember} />
      <ScreenFooter staysBehindKeyboard>
        <Button
          label={
            newOwner ? t('leagues.transfer.submit', { name: newOwner.pseudo }) : t('leagues.transfer.choose')
          }
          disabled={!newOwner}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {newOwner && (
        <TransferDialog
          leagueId={leagueId}
          member={newOwner}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          onTransferred={goBack}
        />
      )}
    </>
  );
}

export function TransferScreen({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const league = useLeague(leagueId).data;
  return (
    <Screen label={league?.name}>
      <PageTitle title={t('leagues.transfer.screenTitle')} />
      {league?.memberCount === 1 ? (
        <ScrollContent>
          <InviteCard league={league} />
        </ScrollContent>
      ) : (
        <OwnerPicker leagueId={leagueId} />
      )}
    </Screen>
  );
}
