import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refetchActiveQueries } from '@/api/queryClient';
import type { JerseyColor, RankingEntry, RankingPage } from '@/api/schema.generated';
import { PagedList, type PagedQuery } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { createThemedStyles } from '@/theme';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { Skeleton } from '@/ui/Skeleton';
import { LeaderCard } from './LeaderCard';
import { RankingRow } from './RankingRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90, minimumViewTime: 0 };
const PINNED_ROW_CLEARANCE = 64;

function ColumnHeader({ page: { scoredStageCount, lastStageNumber } }: { page: RankingPage }) {
  const { t } = useTranslation();
  const progress = lastStageNumber
    ? t('ranking.afterStage', { number: lastStageNumber })
    : t('ranking.afterStages', { count: scoredStageCount });
  return (
    <SectionHeader
      color="textSecondary"
      label={scoredStageCount === 0 ? t('ranking.beforeStart') : progress}
      detail={t('ranking.columns')}
    />
  );
}

interface RankingListProps {
  query: PagedQuery & { data: { pages: RankingPage[] } | undefined; error: unknown };
  jerseyColor: JerseyColor;
  onPressEntry?: (entry: RankingEntry) => void;
  /** Scrolls with the list, above the leader. */
  header?: ReactNode;
}

/** A paged ranking. The player's own row is pinned at the bottom whenever it is out of view. */
export function RankingList({ query, jerseyColor, onPressEntry, header }: RankingListProps) {
  const styles = useStyles();
  const [isOwnRowVisible, setIsOwnRowVisible] = useState(false);
  const pages = query.data?.pages ?? [];
  const [firstPage] = pages;
  if (!firstPage) return <QueryFallback query={query} skeleton={<Skeleton cardHeight={96} />} />;

  const { ownEntry, scoredStageCount } = firstPage;
  // A scoring run between two pages can put a player on both.
  const entries = [
    ...new Map(pages.flatMap((page) => page.entries).map((entry) => [entry.userId, entry])).values(),
  ];
  const leader = scoredStageCount > 0 && entries.length > 1 ? entries[0] : undefined;
  const rowProps = { leaderPoints: (leader ?? ownEntry).totalPoints, onPress: onPressEntry };

  return (
    <Column fill>
      <PagedList
        query={query}
        onRefresh={refetchActiveQueries}
        data={leader ? entries.slice(1) : entries}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <RankingRow entry={item} isOwn={item.userId === ownEntry.userId} {...rowProps} />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setIsOwnRowVisible(viewableItems.some(({ key }) => key === ownEntry.userId))
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {header}
            {leader && <LeaderCard leader={leader} jerseyColor={jerseyColor} onPress={onPressEntry} />}
            <ColumnHeader page={firstPage} />
          </>
        }
      />
      {!isOwnRowVisible && (
        <View style={styles.pinnedRow}>
          <RankingRow entry={ownEntry} isOwn {...rowProps} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: PINNED_ROW_CLEARANCE },
  pinnedRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
