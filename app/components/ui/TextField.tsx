import { type ReactNode, useState } from 'react';
import {
  type FieldValues,
  type Path,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/app/constants/theme';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    Pick<UseControllerProps<Values, Path<Values>, Output>, 'control' | 'name'>,
    Omit<TextInputProps, 'value' | 'onChangeText'> {
  label: string;
  hint?: string;
  trailing?: ReactNode;
}

/** A labelled input bound to a react-hook-form field, with its translated error below it. */
export function TextField<Values extends FieldValues, Output = Values>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, hint, trailing, ...input } = props;
  const {
    field: { ref: setInputRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { describeFieldError } = useErrorMessages();
  const [isFocused, setIsFocused] = useState(false);
  const error = describeFieldError(fieldState.error?.message);
  const idleBorder = isFocused ? 'border-primary' : 'border-transparent';

  return (
    <View className="gap-1.5">
      <Text variant="overline" tone="secondary" aria-hidden>
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border-2 bg-surfaceInset ${error ? 'border-danger' : idleBorder}`}
      >
        <TextInput
          ref={setInputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3.5 py-3 font-body text-[17px] text-textPrimary outline-none ${input.multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...input}
        />
        {trailing}
      </View>
      {hint && !error ? (
        <Text variant="caption" tone="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
      <ErrorText message={error} />
    </View>
  );
}
