import { useTranslation } from 'react-i18next';
import type { Stage } from '@/api/schema.generated';
import { openStage } from '@/features/common/navigation';
import { getPickState } from '@/game/saves';
import { useFormat } from '@/i18n/useFormat';
import { useQueuedSaves } from '@/stores/saveQueue';
import { StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { StageSummary } from './StageSummary';
import { StageValue } from './StageValue';

interface StageRowProps {
  stage: Stage;
  isOpen: boolean;
  /** True for the open stage that closes first. */
  isNext: boolean;
}

function PickCaption({ stage, isOpen }: Omit<StageRowProps, 'isNext'>) {
  const { t } = useTranslation();
  const { status, selection } = getPickState(stage, useQueuedSaves());
  if (status === 'none') {
    return (
      <Text variant="caption" color={isOpen ? 'danger' : 'textSecondary'}>
        {t(isOpen ? 'pick.none' : 'pick.missed')}
      </Text>
    );
  }
  if (status === 'saved') return <Text variant="captionStrong">{selection.shortName}</Text>;
  const caption = `${selection.shortName} · ${t(`pick.statuses.${status}`)}`;
  return (
    <Text variant="captionStrong" color={status === 'queued' ? 'accentText' : 'danger'}>
      {caption}
    </Text>
  );
}

function StageOutcome({ stage, isOpen, isNext }: StageRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { playerPoints, deadline } = stage;

  if (playerPoints !== null) {
    return (
      <StageValue
        value={String(playerPoints)}
        label={t('common.points', { count: playerPoints })}
        isWin={stage.pick?.basePoints === 1}
      />
    );
  }
  if (stage.status === 'cancelled') return <StatusLabel label={t('races.cancelled')} />;
  if (!isOpen) return <StatusLabel icon="lock" label={t('races.locked')} />;
  const color = isNext ? 'accentText' : 'textSecondary';
  return (
    <Column align="flex-end">
      {isNext && (
        <Text variant="label" color={color}>
          {t('races.closes')}
        </Text>
      )}
      <Text variant="label" color={color}>
        {formatDate(deadline, 'weekday')}
      </Text>
      <Text variant="label" color={color}>
        {formatDate(deadline, 'time')}
      </Text>
    </Column>
  );
}

export function StageRow({ stage, isOpen, isNext }: StageRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow isHighlighted={isNext} onPress={() => openStage(stage)}>
      <StageSummary stage={stage} dateStyle="weekdayDay">
        <Row wrap>
          {stage.status !== 'cancelled' && <PickCaption stage={stage} isOpen={isOpen} />}
          {stage.jokerUsed && <StatusLabel icon="star" color="accentText" label={t('pick.joker.name')} />}
        </Row>
      </StageSummary>
      <StageOutcome stage={stage} isOpen={isOpen} isNext={isNext} />
    </ListRow>
  );
}
