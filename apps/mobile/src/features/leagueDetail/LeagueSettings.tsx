import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceInviteCode, useSetLogo } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { ImageEditor } from '@/features/avatar/ImageEditor';
import { MutationDialog } from '@/features/common/MutationDialog';
import { LeagueFormSheet } from '@/features/leagues/LeagueFormSheet';
import { showNotice } from '@/stores/notices';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { ExitDialog } from './ExitDialog';

function OwnerSettings({ league }: { league: League }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'code' | 'delete'>();
  const replaceCode = useReplaceInviteCode();
  const closeDialog = () => setDialog(undefined);

  function handleCodeReplaced({ code }: League) {
    closeDialog();
    showNotice('success', t('leagues.replaceCode.done', { code }));
  }

  return (
    <>
      <SectionHeader label={t('leagues.members.roles.owner')} />
      <MenuRow
        icon="refresh-cw"
        title={t('leagues.replaceCode.action')}
        subtitle={t('leagues.replaceCode.current', { code: league.code })}
        onPress={() => setDialog('code')}
      />
      <MenuRow
        icon="repeat"
        title={t('leagues.transfer.action')}
        onPress={() => router.push(`/leagues/${league.id}/transfer`)}
      />
      <MenuRow
        icon="trash-2"
        title={t('leagues.delete.action')}
        titleColor="danger"
        onPress={() => setDialog('delete')}
      />
      <MutationDialog
        isOpen={dialog === 'code'}
        mutation={replaceCode}
        title={t('leagues.replaceCode.title')}
        message={t('leagues.replaceCode.message')}
        confirmLabel={t('leagues.replaceCode.confirm')}
        onConfirm={() =>
          replaceCode.mutate({ params: { path: { id: league.id } } }, { onSuccess: handleCodeReplaced })
        }
        onCancel={closeDialog}
      />
      <ExitDialog kind="delete" league={league} isOpen={dialog === 'delete'} onClose={closeDialog} />
    </>
  );
}

export function LeagueSettings({ league }: { league: League }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const setLogo = useSetLogo(league.id);
  return (
    <ScrollContent>
      <Column gap="sm">
        <SectionHeader label={t('leagues.settings.identity')} />
        <ImageEditor kind="logo" name={league.name} imagePath={league.logoUrl} mutation={setLogo} />
        <MenuRow
          icon="edit-2"
          title={t('leagues.settings.edit')}
          subtitle={league.description ?? league.name}
          onPress={() => setIsEditing(true)}
        />
      </Column>
      <SectionHeader label={t('leagues.tabs.members')} />
      <MenuRow
        icon="user-minus"
        title={t(league.role === 'owner' ? 'leagues.settings.removeMember' : 'leagues.settings.banMember')}
        onPress={() => router.setParams({ tab: 'members' })}
      />
      <MenuRow
        icon="slash"
        title={t('leagues.bans.title')}
        onPress={() => router.push(`/leagues/${league.id}/bans`)}
      />
      {league.role === 'owner' && <OwnerSettings league={league} />}
      <LeagueFormSheet league={league} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </ScrollContent>
  );
}
