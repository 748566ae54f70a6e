import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/ui/Button';
import { Field, FieldButton, type FieldProps } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

interface SelectFieldProps<Value> extends FieldProps {
  /** Describes the current value. Undefined while there is none. */
  text: string | undefined;
  leading?: ReactNode;
  onChange: (value: Value) => void;
  /** Given for an optional value. */
  onClear?: () => void;
  /** Renders the sheet's content. `selectValue` closes the sheet and calls `onChange`. */
  renderChoices: (selectValue: (value: Value) => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SelectField<Value>({
  text,
  leading,
  onChange,
  onClear,
  renderChoices,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value) {
    Keyboard.dismiss();
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field {...field}>
      <Row gap="xs">
        <Column fill>
          <FieldButton
            label={field.label}
            text={text ?? t('operator.form.choose')}
            isPlaceholder={text === undefined}
            leading={leading}
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {onClear && text !== undefined && (
          <IconButton
            icon="x"
            color="textSecondary"
            label={t('operator.form.clear', { label: field.label })}
            onPress={onClear}
          />
        )}
      </Row>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={field.label}>
        {renderChoices(selectValue)}
      </Sheet>
    </Field>
  );
}
