import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/lib/i18n';

import { FieldButton } from './Field';
import { FormField } from './FormField';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormField<Values>>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <FieldButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
