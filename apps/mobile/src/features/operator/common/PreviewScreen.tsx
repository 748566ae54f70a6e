import { useFocusEffect } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { Race, SourceLine, ValidationError } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { EmptyState, ErrorText } from '@/ui/Messages';
import { List, ScrollContent } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

export function SourceText({ text }: { text: string }) {
  if (text === '') return null;
  return (
    <Text variant="smallNumber" color="textSecondary" numberOfLines={2}>
      {text.replace(/\s+/g, ' ')}
    </Text>
  );
}

function ErrorRow({ error, onPress }: { error: ValidationError; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow onPress={() => onPress()}>
      <Icon name="alert-circle" color="danger" />
      <Column fill>
        <Text variant="bodyStrong" color="danger">
          {t('operator.preview.lineError', {
            lineNumber: error.lineNumber,
            message: t(`operator.validation.${error.code}`),
          })}
        </Text>
        <SourceText text={error.text} />
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

export function IgnoredRow({ line, trailing }: { line: SourceLine; trailing?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ListRow>
      <Column fill>
        <Text variant="captionStrong">{t('operator.preview.line', { lineNumber: line.lineNumber })}</Text>
        <SourceText text={line.text} />
      </Column>
      {trailing}
    </ListRow>
  );
}

export interface PreviewContent {
  /** Banners and options under the title. */
  notes: ReactNode;
  /** Each row has a `key` that is unique in the screen. A section without rows is left out. */
  sections: { label: string; rows: ReactElement[] }[];
  submitButton: ReactNode;
}

interface PreviewScreenProps<Preview> {
  race: Race;
  title: string;
  subtitle?: string;
  query: ComponentProps<typeof QueryFallback>['query'] & { data: Preview | undefined };
  /** Returns to the text. */
  onEdit: () => void;
  onFixError: (error: ValidationError) => void;
  renderContent: (preview: Preview) => PreviewContent;
  /** Sheets and dialogs. */
  children?: ReactNode;
}

function PreviewBody<Preview extends { validationErrors: ValidationError[] }>({
  title,
  subtitle,
  query,
  onEdit,
  onFixError,
  renderContent,
}: PreviewScreenProps<Preview>) {
  const { t } = useTranslation();
  const preview = query.data;
  if (!preview) return <QueryFallback query={query} skeleton={<Skeleton hasTitle rowCount={8} />} />;

  const errors = preview.validationErrors;
  const textError = errors.find(({ code }) => code === 'no_rows' || code === 'columns_not_found');
  if (textError) {
    return (
      <ScrollContent>
        <EmptyState
          title={t(`operator.validation.${textError.code}`)}
          message={t('operator.preview.unreadable')}
        >
          <Button label={t('operator.preview.edit')} onPress={onEdit} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const { notes, sections, submitButton } = renderContent(preview);
  const errorRows = errors.map((error) => (
    <ErrorRow
      key={error.lineNumber}
      error={error}

      onPress={() => onFixError(error)}
    />
  ));
  const elements = [{ label: t('operator.preview.toFix'), rows: errorRows }, ...sections]
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ label, rows }) => [
      <SectionHeader key={label} label={label} detail={String(rows.length)} />,
      ...rows,
    ]);
  return (
    <>
      <List
        data={elements}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <>
            <PageTitle title={title} subtitle={subtitle} />
            {notes}
          </>
        }
      />
      <ScreenFooter>
        {errors.length > 0 && (
          <ErrorText message={t('operator.preview.errorCount', { count: errors.length })} />
        )}
        {submitButton}
      </ScreenFooter>
    </>
  );
}

/** The second step of a paste: what the server read, invalid lines first. Back returns to the text. */
export function PreviewScreen<Preview extends { validationErrors: ValidationError[] }>(
  props: PreviewScreenProps<Preview>,
) {
  const { t } = useTranslation();
  const { race, onEdit, children } = props;

  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onEdit();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <Screen
      label={`${race.name} ${race.year}`}
      onBack={onEdit}
      action={<IconButton icon="edit-2" label={t('operator.preview.edit')} onPress={onEdit} />}
    >
      <PreviewBody {...props} />
      {children}
    </Screen>
  );
}
