import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage, TokenAllowance, TokenKind } from '@/api/schema.generated';
import { useTokenAllowances } from '@/api/tokens';
import { QueryFallback } from '@/features/common/QueryFallback';
import { LeagueChips } from '@/features/leagues/LeagueChips';
import { openLeaguesTab } from '@/features/leagues/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { SCORE_COLORS } from '@/features/result/useScoreLineText';
import { RULES } from '@/game/rules';
import { getRemainingCount, summarizeTokens } from '@/game/tokens';
import { useFormat } from '@/i18n/useFormat';
import { useSelectedLeague } from '@/stores/selectedLeague';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { BonusForm } from './BonusForm';
import { MalusForm } from './MalusForm';

interface TokenChipProps {
  kind: TokenKind;
  allowances: TokenAllowance[];
  onPress: () => void;
}

function TokenChip({ kind, allowances, onPress }: TokenChipProps) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const { remainingCount, isPlayed } = summarizeTokens(allowances, kind);
  const name = t(`leagues.score.${kind}`);
  const effect = `${formatSignedNumber(kind === 'bonus' ? -RULES.TOKEN_POINTS : RULES.TOKEN_POINTS)} ${name}`;
  const props = { fill: true, color: SCORE_COLORS[kind], onPress };
  if (allowances.length === 0) return <Chip label={effect} aria-label={name} {...props} />;
  return (
    <Chip
      icon={isPlayed ? 'check' : undefined}
      label={`${isPlayed ? name : effect} · ${remainingCount}`}
      aria-label={t('leagues.tokens.chip', {
        name: isPlayed ? t(`leagues.tokens.${kind}.played`) : name,
        count: remainingCount,
      })}
      {...props}
    />
  );
}

/** The bonus or malus button of Stage pick, and its sheet. */
export function TokenAction({ kind, stage }: { kind: TokenKind; stage: Stage }) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allowancesQuery = useTokenAllowances(stage.id);
  const allowances = allowancesQuery.data?.allowances ?? [];
  const leagues = allowances.map(({ league }) => league);
  const selectedLeague = useSelectedLeague(leagues);
  const allowance = allowances.find(({ league }) => league === selectedLeague);
  const hasNoLeague = allowancesQuery.data !== undefined && !allowance;
  const Form = kind === 'bonus' ? BonusForm : MalusForm;
  const closeSheet = () => setIsSheetOpen(false);

  function showLeagues() {
    closeSheet();
    openLeaguesTab();
  }

  return (
    <>
      <TokenChip kind={kind} allowances={allowances} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        label={t(`leagues.tokens.${kind}.label`)}
        labelColor={SCORE_COLORS[kind]}
        labelDetail={
          allowance && t('leagues.tokens.remaining', { count: getRemainingCount(allowance, kind) })
        }
        title={t(`leagues.tokens.${kind}.title`)}
        message={
          hasNoLeague
            ? t('leagues.tokens.noLeague')
            : t(`leagues.tokens.${kind}.message`, { stage: getStageName(stage.number) })
        }
      >
        {!allowancesQuery.data && (
          <QueryFallback query={allowancesQuery} skeleton={<Skeleton rowCount={2} />} />
        )}
        {hasNoLeague && (
          <Column inset>
            <Button label={t('leagues.actions.find')} onPress={showLeagues} />
          </Column>
        )}
        {allowance && (
          <>
            <LeagueChips leagues={leagues} selectedId={allowance.league.id} />
            <Form key={allowance.league.id} stage={stage} allowance={allowance} onDone={closeSheet} />
          </>
        )}
      </Sheet>
    </>
  );
}
