import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';
import { IconButton } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { Skeleton } from '@/ui/Skeleton';

interface SectionFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  /** The space to reserve while the section loads. */
  height: number;
}

export function RetryBanner({ query, message }: Pick<SectionFallbackProps, 'query'> & { message: string }) {
  const { t } = useTranslation();
  return (
    <Column inset>
      <Banner
        icon="alert-circle"
        color="textSecondary"
        message={message}
        trailing={
          <IconButton icon="refresh-cw" label={t('common.retry')} onPress={() => void query.refetch()} />
        }
      />
    </Column>
  );
}

/** As QueryFallback, for one section of a screen that stays usable without it. */
export function SectionFallback({ query, height }: SectionFallbackProps) {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton cardHeight={height} rowCount={0} />;
  return <RetryBanner query={query} message={t(`errors.${getErrorCode(query.error)}`)} />;
}
