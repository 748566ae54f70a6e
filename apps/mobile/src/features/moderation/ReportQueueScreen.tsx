import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiftSuspension, useOpenReports, useResolveReport, useSuspendedPlayers } from '@/api/moderation';
import type { OpenReport, ReportResolution } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { goBack } from '@/features/common/navigation';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { useModalItem } from '@/features/common/useModalItem';
import { useFormat } from '@/i18n/useFormat';
import { showNotice } from '@/stores/notices';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { ReportCard } from './ReportCard';
import { RestrictedPlayerList } from './RestrictedPlayerList';

const TABS = ['reports', 'suspensions'] as const;

interface Decision {
  report: OpenReport;
  resolution: ReportResolution;
}

interface DecisionDialogProps extends Decision {
  isOpen: boolean;
  onClose: () => void;
}

function DecisionDialog({ report, resolution, isOpen, onClose }: DecisionDialogProps) {
  const { t } = useTranslation();
  const resolveReport = useResolveReport();
  const values = { pseudo: report.player?.pseudo, removal: t(`chat.queue.removals.${report.kind}`) };

  function confirmDecision() {
    resolveReport.mutate(
      { params: { path: { targetId: report.targetId } }, body: { resolution } },
      {
        onSuccess() {
          onClose();
          showNotice('success', t(`chat.queue.${resolution}.done`));
        },
      },
    );
  }

  return (
    <MutationDialog
      isOpen={isOpen}
      isDestructive={resolution !== 'dismiss'}
      mutation={resolveReport}
      title={t(`chat.queue.${resolution}.title`, values)}
      message={t(`chat.queue.${resolution}.message`, values)}
      confirmLabel={t(`chat.queue.${resolution}.confirm`)}
      onConfirm={confirmDecision}
      onCancel={onClose}
    />
  );
}

function ReportList() {
  const { t } = useTranslation();
  const reportsQuery = useOpenReports();
  const dialog = useModalItem<Decision>();
  if (!reportsQuery.data) return <QueryFallback query={reportsQuery} />;
  return (
    <>
      <PagedList
        query={reportsQuery}
        data={reportsQuery.data.pages.flatMap(({ entries }) => entries)}
        keyExtractor={({ targetId }) => targetId}
        renderItem={({ item: report }) => (
          <ReportCard report={report} onResolve={(resolution) => dialog.openModal({ report, resolution })} />
        )}
        ListEmptyComponent={
          <EmptyState title={t('chat.queue.emptyTitle')} message={t('chat.queue.emptyMessage')}>
            <Button variant="secondary" label={t('common.done')} onPress={goBack} />
          </EmptyState>
        }
      />
      {dialog.item && <DecisionDialog {...dialog.item} isOpen={dialog.isOpen} onClose={dialog.closeModal} />}
    </>
  );
}

function SuspensionList() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const suspensionsQuery = useSuspendedPlayers();
  const liftSuspension = useLiftSuspension();
  return (
    <RestrictedPlayerList
      query={suspensionsQuery}
      mutation={liftSuspension}
      actionLabel={t('chat.suspensions.lift')}
      getSubtitle={({ suspendedAt }) =>
        t('chat.suspensions.since', { date: formatDate(suspendedAt, 'dayMonthYear') })
      }
      getSuccessMessage={(pseudo) => t('chat.suspensions.lifted', { pseudo })}
      emptyState={
        <EmptyState title={t('chat.suspensions.emptyTitle')} message={t('chat.suspensions.emptyMessage')} />
      }
    />
  );
}

export function ReportQueueScreen() {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('reports');
  return (
    <Screen label={t('operator.title')}>
      <PageTitle title={t('chat.queue.title')} />
      <SegmentedTabs
        tabs={TABS.map((value) => ({ value, label: t(`chat.queue.tabs.${value}`) }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'reports' ? <ReportList /> : <SuspensionList />}
    </Screen>
  );
}
