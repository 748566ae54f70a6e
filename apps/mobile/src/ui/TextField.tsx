import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createThemedStyles, fonts, radius, spacing, useColors } from '@/theme';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { InSheetContext } from './Sheet';

interface InputFrameProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputFrame({ hasError, leading, trailing, style, onFocus, onBlur, ...props }: InputFrameProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(InSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <Input
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function TextField({ label, hint, error, ...props }: FieldProps & TextInputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame aria-label={label} hasError={error !== undefined} {...props} />
    </Field>
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_SEARCH_LENGTH = 40;

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputFrame
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: fonts.sans,
    fontSize: 16,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, maxHeight: 240, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
