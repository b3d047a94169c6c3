import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { Greeting } from '@/components/Greeting';
import { Page } from '@/components/Page';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useDiscardConfirmation } from '@/hooks/backNavigation';
import { sendFeedback } from '@/lib/api/account';
import { explain } from '@/lib/explain';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';
import { colors } from '@/lib/theme';
import { FEEDBACK_LENGTH, type FeedbackRequest, feedbackRequestSchema } from '@domain/feedback';
import { characterCount } from '@domain/text';

import { OrderChips } from './OrderChips';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactElement {
  const { control, handleSubmit } = useForm<FeedbackRequest>({
    resolver: zodResolver(feedbackRequestSchema),
    defaultValues: {
      text: '',
      orderId: feedbackRequestSchema.shape.orderId.catch(null).parse(route.params?.orderId),
    },
  });
  const sending = useMutation({ mutationFn: sendFeedback });
  const length = characterCount(useWatch({ control, name: 'text' }).trim());
  const fault = useFormState({ control }).errors.text?.message;
  const limits = { min: FEEDBACK_LENGTH.min, max: formatNumber(FEEDBACK_LENGTH.max) };

  useDiscardConfirmation(length > 0 && !sending.isSuccess);

  const footer = (
    <>
      {sending.error && <Callout tone="danger" text={explain(sending.error)} />}
      <Button
        label={t('feedback.send')}
        busy={sending.isPending}
        onPress={handleSubmit((request) => sending.mutate(request))}
      />
    </>
  );

  return (
    <Screen>
      <TopBar title={t('feedback.title')} />
      {sending.isSuccess ? (
        <Page>
          <Placeholder
            picture="mail"
            title={t('feedback.thanks')}
            message={t('feedback.received')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        </Page>
      ) : (
        <Page footer={footer}>
          <Greeting picture="feedback" title={t('feedback.prompt')} message={t('feedback.hint')} />
          <FormField
            multiline
            control={control}
            name="text"
            label={t('feedback.message')}
            placeholder={t('feedback.example')}
            error={
              fault === 'too_short' || fault === 'too_long'
                ? t('feedback.wrongLength', limits)
                : undefined
            }
          />
          <Caption
            color={length > FEEDBACK_LENGTH.max ? colors.danger : colors.muted}
            style={styles.counter}
          >{`${formatNumber(length)} / ${limits.max}`}</Caption>
          <OrderChips control={control} presetId={route.params?.orderId} />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ counter: { marginTop: -6, alignSelf: 'flex-end' } });
