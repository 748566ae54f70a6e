import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { refetchActiveQueries } from '@/api/queryClient';
import { useTeamOptions } from '@/api/races';
import type { Selection, Stage } from '@/api/schema.generated';
import { useFormGuide } from '@/api/statistics';
import { QueryFallback } from '@/features/common/QueryFallback';
import { getItemKey, listShortlistItems, type PickerItem, searchStartList } from '@/game/startList';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { SearchField } from '@/ui/TextField';
import { OptionRow } from './OptionRow';

interface StartListPickerProps {
  /** Riders who do not start this stage cannot be selected. */
  stage: Pick<Stage, 'id' | 'raceId' | 'number'>;
  kind: Selection['kind'];
  selectedId: string | undefined;
  onSelect: (selection: Selection) => void;
  /** False when the choice is not about the stage, so that its type suggests nobody. */
  hasShortlist?: boolean;
}

/** A searchable start list that fills the rest of its screen. */
export function StartListPicker({
  stage,
  kind,
  selectedId,
  onSelect,
  hasShortlist = true,
}: StartListPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const teamsQuery = useTeamOptions(stage.raceId);
  const teams = teamsQuery.data;
  // Optional: the list neither waits for the form guide nor reports its failure.
  const formGuide = useFormGuide(stage.id).data;
  const placingsByRider = formGuide?.placingsByRider ?? {};
  const formLabel = Object.keys(placingsByRider).length > 0 ? t('statistics.form.lastThree') : undefined;
  const isShortlistShown = hasShortlist && kind === 'rider' && query === '';
  const shortlistItems = isShortlistShown && teams && formGuide ? listShortlistItems(teams, formGuide) : [];

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, kind]);

  function selectOption(selection: Selection) {
    Keyboard.dismiss();
    playSelectionHaptic();
    onSelect(selection);
  }

  function renderItem({ item }: { item: PickerItem }) {
    if (item.kind === 'header') return <SectionHeader label={item.team.name} detail={formLabel} />;
    if (item.kind === 'shortlistHeader')
      return <SectionHeader label={t(`statistics.form.shortlists.${item.stageType}`)} detail={formLabel} />;
    return (
      <OptionRow
        option={item}
        raceId={stage.raceId}
        stageNumber={stage.number}
        recentPlacings={placingsByRider[item.selection.id]}
        isSelected={item.selection.id === selectedId}
        onSelect={selectOption}
      />
    );
  }

  if (teams?.length === 0) {
    return (
      <Column fill>
        <EmptyState title={t('pick.noStartListTitle')} message={t('pick.noStartListMessage')} />
      </Column>
    );
  }
  return (
    <Column fill>
      <Column inset style={styles.search}>
        <SearchField placeholder={t('pick.search')} value={query} onChangeText={setQuery} />
      </Column>
      {teams ? (
        <List
          ref={listRef}
          data={[...shortlistItems, ...searchStartList(teams, kind, query)]}
          keyExtractor={getItemKey}
          getItemType={(item) => item.kind}
          renderItem={renderItem}
          onRefresh={refetchActiveQueries}
          ListEmptyComponent={
            <EmptyState title={t('pick.noMatchTitle')} message={t('pick.noMatchMessage')}>
              <Button variant="secondary" label={t('common.clearSearch')} onPress={() => setQuery('')} />
            </EmptyState>
          }
        />
      ) : (
        <QueryFallback query={teamsQuery} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
