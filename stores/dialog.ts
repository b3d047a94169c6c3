import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Question {
  intent: 'ask' | 'confirm' | 'warn';
  title: string;
  message?: string;
  details?: string[];
  yes: string;
  /** Left out where there is nothing to decline. */
  no?: string;
}

interface OpenDialog extends Question {
  answer: (agreed: boolean) => void;
}

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** Shows a dialog and tells whether the customer agreed. A newer question dismisses an older one. */
export function ask(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useDialog.setState({ open: null });
      resolve(agreed);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}
