import { useTranslation } from 'react-i18next';
import { useSpendToken, useWithdrawBonus } from '@/api/tokens';
import { SubmitButton } from '@/features/common/SubmitButton';
import { listStageTokens } from '@/game/tokens';
import { showNotice } from '@/stores/notices';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import type { TokenFormProps } from './tokenFormProps';
import { TokenUnavailable } from './TokenUnavailable';

export function BonusForm({ stage, allowance, onDone }: TokenFormProps) {
  const { t } = useTranslation();
  const spendToken = useSpendToken();
  const withdrawBonus = useWithdrawBonus();
  const { id, name } = allowance.league;
  const [bonus] = listStageTokens(allowance, 'bonus');

  function confirmChange(message: string) {
    showNotice('success', message);
    onDone();
  }

  function submitBonus() {
    spendToken.mutate(
      { params: { path: { id } }, body: { kind: 'bonus', stageId: stage.id } },
      { onSuccess: () => confirmChange(t('leagues.tokens.bonus.done', { league: name })) },
    );
  }

  function submitWithdrawal(tokenId: string) {
    withdrawBonus.mutate(
      { params: { path: { id, tokenId } } },
      { onSuccess: () => confirmChange(t('leagues.tokens.bonus.withdrawn')) },
    );
  }

  if (!bonus && allowance.remainingBonusCount === 0)
    return <TokenUnavailable message={t('leagues.tokens.exhausted')} onClose={onDone} />;
  return (
    <Column inset gap="sm">
      {bonus && <Banner icon="check" color="success" message={t('leagues.tokens.bonus.active')} />}
      {stage.jokerUsed && (
        <Banner icon="alert-triangle" color="danger" message={t('leagues.tokens.bonus.jokerWarning')} />
      )}
      {bonus ? (
        <SubmitButton
          variant="secondary"
          label={t('leagues.tokens.bonus.withdraw')}
          error={withdrawBonus.error}
          isLoading={withdrawBonus.isPending}
          onPress={() => submitWithdrawal(bonus.id)}
        />
      ) : (
        <SubmitButton
          variant={stage.jokerUsed ? 'secondary' : 'primary'}
          label={t(stage.jokerUsed ? 'leagues.tokens.bonus.useAnyway' : 'leagues.tokens.bonus.use')}
          error={spendToken.error}
          isLoading={spendToken.isPending}
          onPress={submitBonus}
        />
      )}
    </Column>
  );
}
