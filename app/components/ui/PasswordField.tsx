import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { colors } from '@/app/constants/theme';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output = Values>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <Pressable
          role="button"
          aria-label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="size-12 items-center justify-center active:opacity-70"
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color={colors.textSecondary} />
        </Pressable>
      }
      {...props}
    />
  );
}
