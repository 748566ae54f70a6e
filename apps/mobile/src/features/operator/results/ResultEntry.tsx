import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStartList } from '@/api/races';
import type { OperatorStageDetail } from '@/api/schema.generated';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { SubmitButton } from '@/features/common/SubmitButton';
import {
  ENTRY_MODES,
  formatResultTable,
  type ParsedDraft,
  type ResultDraft,
  splitList,
} from '@/game/operator/resultDraft';
import { RULES } from '@/game/rules';
import { updateResultDraft } from '@/stores/resultDrafts';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { PageTitle, StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ScrollContent } from '@/ui/Scrollables';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { Text } from '@/ui/Text';
import { ClearButton, PasteField } from '../common/PasteField';
import { TapEntry } from './TapEntry';

interface ResultEntryProps {
  label: string;
  detail: OperatorStageDetail;
  draft: ResultDraft;
  parsedDraft: ParsedDraft;
  onPreview: () => void;
}

interface SourceProps extends ResultEntryProps {
  onChangeText: (text: string) => void;
}

function PasteEntry({ detail: { race, result }, draft, parsedDraft, onChangeText, onPreview }: SourceProps) {
  const { t } = useTranslation();
  const entries = useStartList(race.id).data?.entries;
  const publishedTable = result && entries && formatResultTable(result, entries);

  function previewText(text: string) {
    onChangeText(text);
    onPreview();
  }

  return (
    <>
      {publishedTable && parsedDraft.status === 'empty' && (
        <Button
          variant="secondary"
          icon="copy"
          label={t('operator.result.startFromPublished')}
          onPress={() => previewText(publishedTable)}
        />
      )}
      <PasteField
        label={t('operator.result.pasteField')}
        hint={t('operator.result.pasteHint')}
        placeholder={t('operator.result.pasteExample')}
        value={draft.paste.text}
        onChangeText={onChangeText}
        onPasted={onPreview}
      />
    </>
  );
}

function ListEntry({ draft, parsedDraft, onChangeText }: SourceProps) {
  const { t } = useTranslation();

  function getListError(): string | undefined {
    if (parsedDraft.status === 'invalidItem')
      return t('operator.result.invalidItem', { item: parsedDraft.item });
    return parsedDraft.status === 'tooLong'
      ? t('operator.result.tooLong', { maximum: RULES.MAX_ROW_COUNT })
      : undefined;
  }

  return (
    <PasteField
      label={t('operator.result.listField')}
      hint={t('operator.result.listHint')}
      placeholder={t('operator.result.listExample')}
      error={getListError()}
      value={draft.list.text}
      onChangeText={onChangeText}
      keyboardType="numbers-and-punctuation"
    />
  );
}

/** The first step of a result. Every change goes straight to the stored draft. */
export function ResultEntry(props: ResultEntryProps) {
  const { t } = useTranslation();
  const { label, detail, draft, parsedDraft, onPreview } = props;
  const { stage } = detail;
  const { text, lineFixes } = draft[draft.mode];

  function changeText(newText: string) {
    updateResultDraft(stage.id, { [draft.mode]: { text: newText, lineFixes: [] } });
  }

  return (
    <Screen
      label={label}
      action={
        draft.mode === 'tap' && text !== '' && <ClearButton isIconOnly onClear={() => changeText('')} />
      }
    >
      <PageTitle
        title={t(
          stage.hasResult && !stage.isProvisional
            ? 'operator.stage.correctResult'
            : 'operator.stage.enterResult',
        )}
      />
      <SegmentedTabs
        tabs={ENTRY_MODES.map((value) => ({ value, label: t(`operator.result.modes.${value}`) }))}
        selectedValue={draft.mode}
        onSelect={(mode) => updateResultDraft(stage.id, { mode })}
      />
      {draft.mode === 'tap' ? (
        <TapEntry stage={stage} text={text} onChangeText={changeText} />
      ) : (
        <ScrollContent>
          <Column inset gap="md" style={styles.fields}>
            {draft.mode === 'paste' ? (
              <PasteEntry {...props} onChangeText={changeText} />
            ) : (
              <ListEntry {...props} onChangeText={changeText} />
            )}
          </Column>
        </ScrollContent>
      )}
      <ScreenFooter staysBehindKeyboard={draft.mode === 'tap'}>
        {lineFixes.length > 0 && (
          <Text variant="caption" color="accentText">
            {t('operator.result.fixResetWarning')}
          </Text>
        )}
        {draft.mode === 'tap' && text === '' && (
          <Text variant="caption" color="textSecondary">
            {t('operator.result.tapHint')}
          </Text>
        )}
        {parsedDraft.status !== 'empty' && (
          <Row justify="space-between">
            <StatusLabel icon="save" label={t('operator.result.draftKept')} />
            {draft.mode !== 'paste' && (
              <StatusLabel
                color="accentText"
                label={t('operator.result.placedCount', { count: splitList(text).length })}
              />
            )}
          </Row>
        )}
        <SubmitButton
          label={t('operator.preview.open')}
          disabled={parsedDraft.status !== 'valid'}
          onPress={onPreview}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: spacing.lg } });
