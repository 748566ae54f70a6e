import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidationError } from '@/api/schema.generated';
import { getLine, replaceLine } from '@/game/operator/pastedText';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import type { SheetItem } from '../common/useSheetItem';

function LineForm({ initialLine, onSubmit }: { initialLine: string; onSubmit: (line: string) => void }) {
  const { t } = useTranslation();
  const [line, setLine] = useState(initialLine);
  return (
    <Column inset gap="md">
      <TextField
        multiline
        label={t('operator.preview.lineText')}
        value={line}
        onChangeText={setLine}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="blurAndSubmit"
      />
      <Button label={t('operator.preview.apply')} onPress={() => onSubmit(line)} />
      <Button variant="danger" label={t('operator.preview.drop')} onPress={() => onSubmit('')} />
    </Column>
  );
}

interface LineEditSheetProps {
  sheet: SheetItem<ValidationError>;
  text: string;
  onChangeText: (text: string) => void;
}

/** Edits or drops one invalid line of an import's text. */
export function LineEditSheet({ sheet, text, onChangeText }: LineEditSheetProps) {
  const { t } = useTranslation();
  if (!sheet.item) return null;
  const { lineNumber, code } = sheet.item;

  function applyLine(line: string) {
    sheet.closeSheet();
    onChangeText(replaceLine(text, lineNumber, line));
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.closeSheet}
      label={t('operator.preview.line', { lineNumber })}
      labelColor="danger"
      title={t('operator.preview.fixTitle')}
      message={t(`operator.validation.${code}`)}
    >
      <LineForm key={sheet.contentKey} initialLine={getLine(text, lineNumber)} onSubmit={applyLine} />
    </Sheet>
  );
}
