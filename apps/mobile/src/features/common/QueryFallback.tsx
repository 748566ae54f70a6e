import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiErrorCode, getErrorCode } from '@/api/errors';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/Messages';
import { Skeleton } from '@/ui/Skeleton';
import { goBack } from './navigation';
import { Screen } from './Screen';

/** Errors that retrying cannot fix. */
const FINAL_CODES: ApiErrorCode[] = ['not_found', 'invalid_request', 'forbidden', 'not_member', 'banned'];

function UnavailableState({ code }: { code: ApiErrorCode }) {
  const { t } = useTranslation();
  // A read is only invalid when its link is malformed.
  const message = t(`errors.${code === 'invalid_request' ? 'not_found' : code}`);
  return (
    <EmptyState title={t('common.unavailable')} message={message}>
      <Button label={t('common.back')} onPress={goBack} />
    </EmptyState>
  );
}

export function UnavailableScreen({ code = 'not_found' }: { code?: ApiErrorCode }) {
  return (
    <Screen>
      <UnavailableState code={code} />
    </Screen>
  );
}

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** What to show while `query` has no data: its skeleton, or its error with a way forward. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.error) return skeleton;
  const code = getErrorCode(query.error);
  if (FINAL_CODES.includes(code)) return <UnavailableState code={code} />;
  return (
    <EmptyState
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      artwork={<StageProfile type="mountain" stageNumber={1} height={88} />}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

/** A whole screen of QueryFallback. */
export function FallbackScreen({
  query,
  skeleton = <Skeleton hasTitle cardHeight={112} />,
}: QueryFallbackProps) {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
