// Drives the whole app under a phone preset, against the local Supabase.

import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, type Role } from 'react-native';

import { App } from '@/App';
import type { Customer } from '@/dev/signIn';
import { keepSessionFresh } from '@/lib/api/auth';
import { supabase } from '@/lib/api/client';
import { signOut } from '@/stores/device';

configure({ asyncUtilTimeout: 40_000 });

/** Launches the app from the deep link `kalach://<path>`. */
export function launchApp(path = ''): void {
  // Server responses update state outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`kalach://${path}`);
  render(<App />);
}

/** Unmounts the app, and clears its state and timers. */
export async function closeApp(): Promise<void> {
  cleanup();
  await Promise.all([signOut(), keepSessionFresh(false)]);
}

export async function storeSession({ session }: Customer): Promise<void> {
  const { auth } = await supabase();
  await auth.setSession(session);
}

export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
