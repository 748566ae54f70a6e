import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { LeagueProfile, RankingEntry } from '@/api/schema.generated';
import { useRivals } from '@/api/tokens';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useSearch } from '@/features/common/useSearch';
import { isLargeLeague } from '@/game/leagues';
import { describeRivalGap, listClosestRivals } from '@/game/tokens';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { playSelectionHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { ListRow, RadioRow, RowText } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';
import { TextLink } from '@/ui/TextLink';

function RivalSummary({ rival, ownPoints }: { rival: RankingEntry; ownPoints: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { key, count } = describeRivalGap(rival.totalPoints, ownPoints);
  return (
    <>
      <Text variant="number" color="textSecondary" style={styles.rank}>
        {rival.rank === null ? '–' : formatNumber(rival.rank)}
      </Text>
      <RemoteAvatar name={rival.pseudo} imagePath={rival.avatarUrl} />
      <RowText title={rival.pseudo} subtitle={t(key, { count })} />
    </>
  );
}

interface RivalPickerProps {
  league: LeagueProfile;
  raceId: string;
  selectedUserId: string | undefined;
  onSelect: (rival: RankingEntry) => void;
}

/** Lists the closest rivals. A longer list collapses after a choice, which brings the button below into view. */
export function RivalPicker({ league, raceId, selectedUserId, onSelect }: RivalPickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const search = useSearch();
  const rivalsQuery = useRivals(league.id, raceId, search.term);

  function selectRival(rival: RankingEntry) {
    Keyboard.dismiss();
    playSelectionHaptic();
    setIsExpanded(false);
    onSelect(rival);
  }

  function renderRivals() {
    if (!rivalsQuery.data) return <QueryFallback query={rivalsQuery} skeleton={<Skeleton rowCount={4} />} />;
    const { entries, ownEntry } = rivalsQuery.data;
    const rivals = entries.filter(({ userId }) => userId !== ownEntry.userId);
    const shownRivals = isExpanded ? rivals : listClosestRivals(rivals, ownEntry.rank, selectedUserId);
    return (
      <>
        {shownRivals.map((rival) => (
          <RadioRow
            key={rival.userId}
            isSelected={rival.userId === selectedUserId}
            onPress={() => selectRival(rival)}
          >
            <RivalSummary rival={rival} ownPoints={ownEntry.totalPoints} />
          </RadioRow>
        ))}
        {shownRivals.length < rivals.length && (
          <TextLink label={t('leagues.tokens.malus.showMore')} onPress={() => setIsExpanded(true)} />
        )}
        {rivals.length === 0 && (
          <ListRow>
            <RowText title={t('pick.noMatchTitle')} subtitle={t('leagues.noMatchMessage')} />
          </ListRow>
        )}
      </>
    );
  }

  return (
    <Column>
      {isLargeLeague(league) && (
        <Column inset style={styles.search}>
          <SearchField placeholder={t('leagues.members.search')} {...search.fieldProps} />
        </Column>
      )}
      {renderRivals()}
    </Column>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 }, search: { paddingBottom: spacing.sm } });
