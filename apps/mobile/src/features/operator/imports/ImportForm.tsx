import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../common/FormScreen';
import { PasteField } from '../common/PasteField';

interface ImportFormProps extends Pick<ComponentProps<typeof FormScreen>, 'label' | 'form' | 'rows'> {
  kind: 'stageImport' | 'startListImport';
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onPreview: () => void;
  /** Options under the text. */
  children?: ComponentProps<typeof FormScreen>['children'];
}

/** The first step of an import: its text. */
export function ImportForm({
  kind,
  text,
  error,
  onChangeText,
  onPreview,
  children,
  ...props
}: ImportFormProps) {
  const { t } = useTranslation();
  return (
    <FormScreen
      {...props}
      title={t(`operator.${kind}.title`)}
      subtitle={t(`operator.${kind}.message`)}
      submitLabel={t('operator.preview.open')}
      onSubmit={onPreview}
    >
      <PasteField
        label={t(`operator.${kind}.field`)}
        hint={t(`operator.${kind}.hint`)}
        placeholder={t(`operator.${kind}.example`)}
        error={error}
        value={text}
        onChangeText={onChangeText}
      />
      {children}
    </FormScreen>
  );
}
