import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useScoringProgress } from '@/api/operator/races';
import type { Race } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { useErrorMessage } from '@/features/common/useErrorMessage';
import { useColors } from '@/theme';
import { Jersey } from '@/ui/artwork/Jersey';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { playSuccessHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { EmptyState, useAnnouncement } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';
import { ScrollContent } from '@/ui/Scrollables';
import { Text } from '@/ui/Text';
import { Note } from './Notes';
import { ScoringFailure } from './ScoringStatus';

const STEP_ICONS = {
  done: { name: 'check-circle', color: 'success' },
  waiting: { name: 'circle', color: 'textSecondary' },
} as const;

function Step({ label, state }: { label: string; state: keyof typeof STEP_ICONS | 'running' }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row accessible gap="md">
      {state === 'running' ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon {...STEP_ICONS[state]} />
      )}
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
      </Column>
      <Text variant="label" color="textSecondary">
        {t(`operator.scoring.stepStates.${state}`)}
      </Text>
    </Row>
  );
}

/** Follows an accepted publication until the rankings show it. */
export function PublicationScreen({ race, label }: { race: Race; label: string }) {
  const { t } = useTranslation();
  const { raceQuery, isLive } = useScoringProgress(race.id);
  const pollError = useErrorMessage(raceQuery.error);
  const failedAt = isLive ? null : raceQuery.data?.scoringFailedAt;
  const pendingState = failedAt ? 'failed' : 'running';
  const state = isLive ? 'done' : pendingState;
  const title = t(`operator.scoring.titles.${state}`);
  useAnnouncement(title);

  useEffect(() => {
    if (isLive) playSuccessHaptic();
  }, [isLive]);

  return (
    <Screen label={label}>
      <ScrollContent>
        <FadeIn key={state}>
          <EmptyState
            title={title}
            message={t(`operator.scoring.messages.${state}`)}
            artwork={<Jersey color={race.jerseyColors.gc} size={96} />}
          />
        </FadeIn>
        <Column gap="md">
          {failedAt ? (
            <ScoringFailure race={race} failedAt={failedAt} />
          ) : (
            <Card>
              <Step label={t('operator.scoring.steps.saved')} state="done" />
              <Step label={t('operator.scoring.steps.scored')} state={isLive ? 'done' : 'running'} />
              <Step label={t('operator.scoring.steps.ranked')} state={isLive ? 'done' : 'waiting'} />
            </Card>
          )}
          {pollError && (
            <Note
              icon="alert-circle"
              color="danger"
              message={pollError}
              trailing={
                <IconButton
                  icon="refresh-cw"
                  label={t('common.retry')}
                  onPress={() => void raceQuery.refetch()}
                />
              }
            />
          )}
        </Column>
      </ScrollContent>
      <ScreenFooter>
        {isLive && (
          <Button
            variant="secondary"
            label={t('operator.scoring.seeRanking')}
            onPress={() => router.dismissTo(`/ranking?raceId=${race.id}`)}
          />
        )}
        <Button label={t('common.done')} onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}
