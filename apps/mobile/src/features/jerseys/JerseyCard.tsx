import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RaceDetail } from '@/api/schema.generated';
import { SaveStatus } from '@/features/pick/SaveStatus';
import { getJerseyState } from '@/game/saves';
import { useQueuedSaves } from '@/stores/saveQueue';
import { Jersey } from '@/ui/artwork/Jersey';
import { Card } from '@/ui/Card';
import { LabelRow, StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function JerseyCard({ race, isOpen }: { race: RaceDetail; isOpen: boolean }) {
  const { t } = useTranslation();
  const { choices, isQueued } = getJerseyState(race, useQueuedSaves());
  const access = isOpen ? (
    <StatusLabel icon="edit-2" label={t('races.jerseys.edit')} />
  ) : (
    <StatusLabel icon="lock" label={t('races.locked')} />
  );
  return (
    <Touchable onPress={() => router.push(`/races/${race.id}/jerseys`)}>
      <Card>
        <LabelRow
          label={t('races.jerseys.card')}
          detail={isQueued ? <SaveStatus status="queued" /> : access}
        />
        <Row gap="xs" align="flex-start">
          {race.jerseys.map((jersey) => (
            <Column key={jersey} fill>
              <Column align="center">
                <Jersey color={race.jerseyColors[jersey]} />
              </Column>
              <Text
                variant="captionStrong"
                color={choices[jersey] ? 'textPrimary' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {choices[jersey]?.shortName ?? t(`races.jerseys.names.${jersey}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
