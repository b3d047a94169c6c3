import type { ReactElement } from 'react';

import { Callout } from '@/components/Callout';
import { useSettled } from '@/hooks/clock';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';

const SLOW_MS = 4000;

/** Says so when a sign-in call is slow, or why it failed. */
export function Attempt({
  isPending,
  error,
}: {
  isPending: boolean;
  error: Error | null;
}): ReactElement | null {
  const slow = useSettled(isPending, SLOW_MS) && isPending;
  if (error) return <Callout tone="danger" text={explain(error)} />;
  return slow ? <Callout tone="warning" text={t('auth.slow')} /> : null;
}
