import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { isFilled } from '@/game/operator/fields';
import { textVariants } from '@/theme';
import { Button, IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import type { FieldProps } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';
import { TextField } from '@/ui/TextField';

function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation();
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  async function readClipboard() {
    // iOS reports a refused permission as an empty clipboard, so one message covers both.
    const text = await getStringAsync().catch(() => '');
    if (isFilled(text)) onPaste(text);
    else setIsClipboardEmpty(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="clipboard"
        label={t('operator.paste.button')}
        onPress={() => void readClipboard()}
      />
      {isClipboardEmpty && <ErrorText message={t('operator.paste.emptyClipboard')} />}
    </>
  );
}

/** Asks before calling `onClear`. */
export function ClearButton({ onClear, isIconOnly }: { onClear: () => void; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const buttonProps = {
    icon: 'trash-2',
    label: t('operator.paste.clear'),
    onPress: () => setIsAsking(true),
  } as const;

  function confirmClearing() {
    setIsAsking(false);
    onClear();
  }

  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button variant="secondary" {...buttonProps} />}
      <ConfirmDialog
        isDestructive
        isOpen={isAsking}
        title={t('operator.paste.clearQuestion')}
        message={t('operator.paste.clearConsequence')}
        confirmLabel={t('operator.paste.clearConfirm')}
        onConfirm={confirmClearing}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

interface PasteFieldProps extends FieldProps, Pick<TextInputProps, 'placeholder' | 'keyboardType'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Called after `onChangeText`, when the text comes from the paste button. */
  onPasted?: () => void;
}

/** A field for a long text. The paste button shows only while it is empty, so it never overwrites. */
export function PasteField({ onPasted, ...props }: PasteFieldProps) {
  function pasteText(text: string) {
    props.onChangeText(text);
    onPasted?.();
  }

  return (
    <Column gap="md">
      {isFilled(props.value) ? (
        <ClearButton onClear={() => props.onChangeText('')} />
      ) : (
        <PasteButton onPaste={pasteText} />
      )}
      <TextField
        {...props}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ input: { ...textVariants.smallNumber, height: 168 } });
