import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { t } from '@/lib/i18n';
import { ask } from '@/stores/dialog';

/** While `enabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(enabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();

  const handleBackPress = useEffectEvent((): boolean => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [enabled]);
}

/** While `hasUnsavedInput`, leaving the screen needs a confirmation. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const confirmed = await ask({
      intent: 'warn',
      title: t('common.discard.title'),
      yes: t('common.discard.confirm'),
      no: t('common.discard.keep'),
    });
    if (confirmed) navigation.dispatch(data.action);
  });
}
