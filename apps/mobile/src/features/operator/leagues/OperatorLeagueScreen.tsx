import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useAppointManager,
  useDeletePartnerLeague,
  useOperatorLeague,
  useRemoveManager,
} from '@/api/operator/leagues';
import type { OperatorLeague, PublicPlayer } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Screen } from '@/features/common/Screen';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useModalItem } from '@/features/common/useModalItem';
import { LeagueCard } from '@/features/leagues/LeagueCard';
import { showNotice } from '@/stores/notices';
import { spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow, MenuRow, RowText } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Scrollables';
import { ActionDialog, ConfirmRow } from '../common/ConfirmRow';
import { goBackWithNotice } from '../common/navigation';
import { Warning } from '../common/Notes';
import { ManagerField } from './ManagerField';

function Managers({ league }: { league: OperatorLeague }) {
  const { t } = useTranslation();
  const dialog = useModalItem<PublicPlayer>();
  return (
    <>
      <SectionHeader label={t('operator.league.managers')} />
      {league.managers.length === 0 && <Warning message={t('operator.league.noManagerWarning')} />}
      {league.managers.map((manager) => (
        <ListRow key={manager.userId}>
          <RemoteAvatar name={manager.pseudo} imagePath={manager.avatarUrl} />
          <RowText title={manager.pseudo} />
          <IconButton
            icon="user-minus"
            color="danger"
            label={t('operator.league.removeManager', { name: manager.pseudo })}
            onPress={() => dialog.openModal(manager)}
          />
        </ListRow>
      ))}
      {dialog.item && (
        <RemovalDialog
          leagueId={league.id}
          manager={dialog.item}
          isOpen={dialog.isOpen}
          onClose={dialog.closeModal}
        />
      )}
    </>
  );
}

interface RemovalDialogProps {
  leagueId: string;
  manager: PublicPlayer;
  isOpen: boolean;
  onClose: () => void;
}

function RemovalDialog({ leagueId, manager, ...props }: RemovalDialogProps) {
  const removeManager = useRemoveManager(leagueId, manager.userId);
  return <ActionDialog {...props} action="removeManager" name={manager.pseudo} mutation={removeManager} />;
}

function Appointment({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const [player, setPlayer] = useState<PublicPlayer | null>(null);
  const appointManager = useAppointManager(leagueId);

  function handleAppointed() {
    setPlayer(null);
    showNotice('success', t('operator.league.appointed'));
  }

  return (
    <Column inset gap="md" style={styles.appointment}>
      <ManagerField player={player} onChange={setPlayer} />
      {player && (
        <SubmitButton
          label={t('operator.league.appoint')}
          error={appointManager.error}
          isLoading={appointManager.isPending}
          onPress={() => appointManager.mutate(player.userId, { onSuccess: handleAppointed })}
        />
      )}
    </Column>
  );
}

export function OperatorLeagueScreen({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const leagueQuery = useOperatorLeague(leagueId);
  const deleteLeague = useDeletePartnerLeague(leagueId);
  const league = leagueQuery.data;
  if (!league) return <FallbackScreen query={leagueQuery} />;
  return (
    <Screen label={t('operator.sections.leagues')}>
      <ScrollContent onRefresh={leagueQuery.refetch}>
        <LeagueCard isMain league={league} />
        <Managers league={league} />
        <Appointment leagueId={leagueId} />
        <SectionHeader label={t('operator.toDo.manage')} />
        <MenuRow
          icon="edit-2"
          title={t('operator.league.edit')}
          onPress={() => router.push(`/operator/leagues/${leagueId}/edit`)}
        />
        <ConfirmRow
          action="deleteLeague"
          name={league.name}
          mutation={deleteLeague}
          onDone={goBackWithNotice}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ appointment: { paddingTop: spacing.lg } });
