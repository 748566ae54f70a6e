import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidationError } from '@/api/schema.generated';
import { useMirroredState } from '@/features/common/useMirroredState';
import type { ModalItem } from '@/features/common/useModalItem';
import { getLine, replaceLine } from '@/game/operator/pastedText';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

function LineField({ initialLine, onEdit }: { initialLine: string; onEdit: (line: string) => void }) {
  const { t } = useTranslation();
  const [line, setLine] = useMirroredState(initialLine, onEdit);

  return (
    <TextField
      multiline
      label={t('operator.preview.lineText')}
      value={line}
      onChangeText={setLine}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="blurAndSubmit"
    />
  );
}

interface LineEditSheetProps {
  sheet: ModalItem<ValidationError>;
  text: string;
  onChangeText: (text: string) => void;
}

/** Edits or drops one invalid line of an import's text. An edit outlives a dismissal of the sheet. */
export function LineEditSheet({ sheet, text, onChangeText }: LineEditSheetProps) {
  const { t } = useTranslation();
  const [editByLineNumber, setEditByLineNumber] = useState<Record<number, string>>({});
  if (!sheet.item) return null;
  const { lineNumber, code } = sheet.item;
  const line = editByLineNumber[lineNumber] ?? getLine(text, lineNumber);

  function applyLine(newLine: string) {
    sheet.closeModal();
    onChangeText(replaceLine(text, lineNumber, newLine));
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.closeModal}
      label={t('operator.preview.line', { lineNumber })}
      labelColor="danger"
      title={t('operator.preview.fixTitle')}
      message={t(`operator.validation.${code}`)}
    >
      <Column inset gap="md">
        <LineField
          key={sheet.contentKey}
          initialLine={line}
          onEdit={(edit) => setEditByLineNumber((edits) => ({ ...edits, [lineNumber]: edit }))}
        />
        <Button label={t('operator.preview.apply')} onPress={() => applyLine(line)} />
        <Button variant="danger" label={t('operator.preview.drop')} onPress={() => applyLine('')} />
      </Column>
    </Sheet>
  );
}
