import { useTranslation } from 'react-i18next';
import type { RaceDetail, Stage } from '@/api/schema.generated';
import { openRace, openStage } from '@/features/common/navigation';
import { Countdown } from '@/features/pick/Countdown';
import { IneligibleWarning } from '@/features/pick/IneligibleWarning';
import { PickSummary } from '@/features/pick/PickSummary';
import { useRaceText } from '@/features/races/useRaceText';
import { getPickState } from '@/game/saves';
import { useQueuedSaves } from '@/stores/saveQueue';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column, Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface NextStageCardProps {
  race: RaceDetail;
  stage: Stage;
  /** True for the stage that closes first, which gets the screen's emphasis. */
  isMain: boolean;
}

export function NextStageCard({ race, stage, isMain }: NextStageCardProps) {
  const { t } = useTranslation();
  const { getStageName, getStageTitle } = useRaceText();
  const pickState = getPickState(stage, useQueuedSaves());
  const unbreakableStageName = getStageName(stage.number).replace(' ', '\u00a0');
  const profileHeight = isMain && stage.type === 'mountain' ? 104 : 64;
  return (
    <Card isMain={isMain}>
      <Touchable accessibilityHint={t('home.openRace')} onPress={() => openRace(race.id)}>
        <Column gap="xs">
          <LabelRow
            label={t('home.stageLabel', { race: race.name, stage: unbreakableStageName })}
            detail={t('races.distance', { distance: stage.distanceKm })}
          />
          <Text variant={isMain ? 'title' : 'heading'}>{getStageTitle(stage)}</Text>
          <StageProfile type={stage.type} stageNumber={stage.number} height={profileHeight} />
        </Column>
      </Touchable>
      <Row justify="space-between" wrap>
        <Text variant="label" color="textSecondary">
          {t('home.closesIn')}
        </Text>
        <Countdown deadline={stage.deadline} />
      </Row>
      <Divider />
      {race.hasStartList ? (
        <>
          <PickSummary pickState={pickState} isOpen />
          <IneligibleWarning pickState={pickState} />
          <Button
            variant={isMain ? 'primary' : 'secondary'}
            label={t(pickState.status === 'none' ? 'home.makePick' : 'home.changePick')}
            onPress={() => openStage(stage)}
          />
        </>
      ) : (
        <Text color="textSecondary">{t('pick.noStartListMessage')}</Text>
      )}
    </Card>
  );
}
