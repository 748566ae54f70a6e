import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refetchActiveQueries } from '@/api/queryClient';
import { useRace } from '@/api/races';
import type { Stage } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { StagePickScreen } from '@/features/pick/StagePickScreen';
import { useRaceText } from '@/features/races/useRaceText';
import { StageStatistics } from '@/features/statistics/StageStatistics';
import { Column } from '@/ui/Layout';
import { ScrollContent } from '@/ui/Scrollables';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { Finishers } from './Finishers';
import { PointsBreakdown } from './PointsBreakdown';
import { ResultHeadline } from './ResultHeadline';
import { ShareResultButton } from './ShareResultButton';

function ResultDetails({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'finishers' | 'statistics'>('finishers');
  return (
    <Column>
      <SegmentedTabs
        tabs={[
          { value: 'finishers', label: t('result.top') },
          { value: 'statistics', label: t('statistics.title') },
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'finishers' ? <Finishers stage={stage} /> : <StageStatistics stage={stage} />}
    </Column>
  );
}

export function StageResultScreen({ raceId, stageId }: { raceId: string; stageId: string }) {
  const { getStageHeading } = useRaceText();
  const raceQuery = useRace(raceId);
  const race = raceQuery.data;
  if (!race) return <FallbackScreen query={raceQuery} />;

  const stage = race.stages.find(({ id }) => id === stageId);
  if (stage?.status !== 'scored') return <StagePickScreen raceId={raceId} stageId={stageId} />;
  return (
    <Screen label={getStageHeading(stage)} action={<ShareResultButton race={race} stage={stage} />}>
      <ScrollContent onRefresh={refetchActiveQueries}>
        <Column gap="lg">
          <ResultHeadline stage={stage} category={race.category} />
          <PointsBreakdown stage={stage} />
          <ResultDetails stage={stage} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
