import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useHardwareBack } from '@/hooks/backNavigation';
import { t } from '@/lib/i18n';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Only signs in. The navigator notices, and shows whatever the customer was heading for. */
export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  const showEmailStep = (): void => setCodeSent(false);
  useHardwareBack(codeSent, showEmailStep);

  return (
    <Screen>
      <TopBar title={t('auth.title')} onBack={codeSent ? showEmailStep : undefined} />
      {codeSent ? (
        <CodeStep email={email} />
      ) : (
        <EmailStep
          email={email}
          onCodeSent={(address) => {
            setEmail(address);
            setCodeSent(true);
          }}
        />
      )}
    </Screen>
  );
}
