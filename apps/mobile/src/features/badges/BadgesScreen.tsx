import { useTranslation } from 'react-i18next';
import { useBadges } from '@/api/badges';
import type { Badge } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { KeyFigure } from '@/features/statistics/KeyFigure';
import { splitBadges } from '@/game/badges';
import { Card } from '@/ui/Card';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { BadgeGrid } from './BadgeGrid';

function BadgeSection({ label, badges }: { label: string; badges: Badge[] }) {
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader label={label} />
      <BadgeGrid isDetailed badges={badges} />
    </>
  );
}

function BadgeCollection({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation();
  const { unlockedBadges, lockedBadges } = splitBadges(badges);
  const count = unlockedBadges.length;
  return (
    <>
      <Card>
        <KeyFigure
          value={`${count}/${badges.length}`}
          label={t(count === 0 ? 'statistics.badges.emptyTitle' : 'statistics.badges.collected')}
          caption={t(count === 0 ? 'statistics.badges.emptyMessage' : 'statistics.badges.message')}
        />
      </Card>
      <BadgeSection label={t('statistics.badges.unlocked')} badges={unlockedBadges} />
      <BadgeSection label={t('statistics.badges.locked')} badges={lockedBadges} />
    </>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation();
  const badgesQuery = useBadges();
  return (
    <Screen label={t('common.tabs.profile')}>
      <ScrollContent onRefresh={badgesQuery.refetch}>
        <PageTitle title={t('statistics.badges.title')} />
        {badgesQuery.data ? (
          <BadgeCollection badges={badgesQuery.data.badges} />
        ) : (
          <QueryFallback query={badgesQuery} skeleton={<Skeleton cardHeight={148} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
