import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';
import { useInvite, useJoinByCode } from '@/api/leagues';
import type { LeaguePreview, Stage } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { SubmitButton } from '@/features/common/SubmitButton';
import { LeagueCard } from '@/features/leagues/LeagueCard';
import { openLeagueStage } from '@/features/leagues/navigation';
import { useUnpickedStage } from '@/features/leagues/useUnpickedStage';
import { findJoinRefusal } from '@/game/leagues';
import { JerseyGroup } from '@/ui/artwork/JerseyGroup';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { Banner, EmptyState } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';
import { ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { TextLink } from '@/ui/TextLink';

function MemberActions({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const unpickedStage = useUnpickedStage();

  function showLeague() {
    router.replace(`/leagues/${leagueId}`);
  }

  /** Leaves the league under the pick, so that going back leads to it. */
  function startPick(stage: Stage) {
    showLeague();
    openLeagueStage(leagueId, stage);
  }

  return (
    <>
      {unpickedStage && <Button label={t('home.makePick')} onPress={() => startPick(unpickedStage)} />}
      <Button
        variant={unpickedStage ? 'secondary' : 'primary'}
        label={t('leagues.invite.open')}
        onPress={showLeague}
      />
    </>
  );
}

function Invite({ code, preview }: { code: string; preview: LeaguePreview }) {
  const { t } = useTranslation();
  const joinLeague = useJoinByCode();
  const refusal = findJoinRefusal(preview);
  const status = preview.isMember || joinLeague.isSuccess ? 'member' : 'invited';

  return (
    <Screen label={t('leagues.invite.label')}>
      <ScrollContent>
        <FadeIn key={status}>
          <EmptyState
            title={refusal ? t('common.unavailable') : t(`leagues.invite.titles.${status}`)}
            message={refusal ? undefined : t(`leagues.invite.messages.${status}`)}
            artwork={<JerseyGroup />}
          />
        </FadeIn>
        <LeagueCard isMain league={joinLeague.data ?? preview}>
          {refusal && <Banner icon="slash" color="danger" message={t(`errors.${refusal}`)} />}
        </LeagueCard>
        <TextLink label={t('howToPlay.title')} onPress={() => router.push('/how-to-play')} />
      </ScrollContent>
      <ScreenFooter>
        {status === 'member' ? (
          <MemberActions leagueId={preview.id} />
        ) : (
          <>
            {!refusal && (
              <SubmitButton
                label={t('leagues.join.submit')}
                error={joinLeague.error}
                isLoading={joinLeague.isPending}
                onPress={() => joinLeague.mutate({ body: { code } }, { onSuccess: playSuccessHaptic })}
              />
            )}
            <Button
              variant="plain"
              label={t(refusal ? 'common.close' : 'leagues.invite.decline')}
              onPress={goBack}
            />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function InviteScreen({ code }: { code: string }) {
  const inviteQuery = useInvite(code);
  if (inviteQuery.data) return <Invite code={code} preview={inviteQuery.data} />;
  if (getErrorCode(inviteQuery.error) === 'invalid_invite_code')
    return <UnavailableScreen code="invalid_invite_code" />;
  return <FallbackScreen query={inviteQuery} skeleton={<Skeleton cardHeight={320} rowCount={0} />} />;
}
