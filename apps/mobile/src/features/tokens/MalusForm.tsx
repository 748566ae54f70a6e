import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';
import type { RankingEntry } from '@/api/schema.generated';
import { useSpendToken } from '@/api/tokens';
import { MutationDialog } from '@/features/common/MutationDialog';
import { SubmitButton } from '@/features/common/SubmitButton';
import { listStageTokens } from '@/game/tokens';
import { showNotice } from '@/stores/notices';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { RivalPicker } from './RivalPicker';
import type { TokenFormProps } from './tokenFormProps';
import { TokenUnavailable } from './TokenUnavailable';

function NewMalus({ stage, allowance: { league, remainingMalusCount }, onDone }: TokenFormProps) {
  const { t } = useTranslation();
  const [target, setTarget] = useState<RankingEntry>();
  const [isConfirming, setIsConfirming] = useState(false);
  const spendToken = useSpendToken();

  function openConfirmation() {
    spendToken.reset();
    setIsConfirming(true);
  }

  function sendMalus({ userId, pseudo }: RankingEntry) {
    spendToken.mutate(
      {
        params: { path: { id: league.id } },
        body: { kind: 'malus', stageId: stage.id, targetUserId: userId },
      },
      {
        onSuccess() {
          setIsConfirming(false);
          showNotice('success', t('leagues.tokens.malus.done', { name: pseudo }));
          onDone();
        },
        onError(error) {
          // The malus may be spent, and confirming again would spend the other. The sheet lists the spent ones.
          if (getErrorCode(error) === 'unreachable') setIsConfirming(false);
        },
      },
    );
  }

  if (remainingMalusCount === 0)
    return <TokenUnavailable message={t('leagues.tokens.exhausted')} onClose={onDone} />;
  if (league.memberCount === 1)
    return <TokenUnavailable message={t('leagues.tokens.malus.noRivals')} onClose={onDone} />;
  return (
    <Column gap="md">
      <RivalPicker
        league={league}
        raceId={stage.raceId}
        selectedUserId={target?.userId}
        onSelect={setTarget}
      />
      <Column inset>
        <SubmitButton
          label={
            target ? t('leagues.tokens.malus.use', { name: target.pseudo }) : t('leagues.tokens.malus.choose')
          }
          disabled={!target}
          error={isConfirming ? undefined : spendToken.error}
          onPress={openConfirmation}
        />
        {target && (
          <MutationDialog
            isDestructive
            isOpen={isConfirming}
            mutation={spendToken}
            title={t('leagues.tokens.malus.confirmTitle', { name: target.pseudo })}
            message={t('leagues.tokens.malus.confirmMessage', { league: league.name })}
            confirmLabel={t('leagues.tokens.malus.confirm')}
            onConfirm={() => sendMalus(target)}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </Column>
    </Column>
  );
}

export function MalusForm(props: TokenFormProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {listStageTokens(props.allowance, 'malus').map(
        ({ id, target }) =>
          target && (
            <Column key={id} inset>
              <Banner
                icon="check"
                color="success"
                message={t('leagues.tokens.malus.active', { name: target.pseudo })}
              />
            </Column>
          ),
      )}
      <NewMalus {...props} />
    </Column>
  );
}
