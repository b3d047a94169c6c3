import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Field, FieldButton, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Field
      labelFades
      icon="search"
      returnKeyType="search"
      autoCorrect={false}
      autoComplete="off"
      trailing={
        props.value !== '' && (
          <FieldButton
            icon="close-circle"
            label={t('common.clearText')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
