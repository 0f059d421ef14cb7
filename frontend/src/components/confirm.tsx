import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeScope } from '../theme/ThemeProvider';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { createSignal } from './signal';
import { Text } from './Text';

interface Question {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** For a question asked over a screen that is always dark. */
  scheme?: 'dark';
}

const asked = createSignal<Question & { answer: (yes: boolean) => void }>();

/** Asks in the app's one confirm sheet. Close any other sheet first: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => asked.set({ ...question, answer }));
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = asked.useValue();
  if (!question) return null;
  const { icon, title, message, confirmLabel, cancelLabel = t('cancel'), destructive } = question;
  const reply = (yes: boolean) => () => {
    asked.set(null);
    question.answer(yes);
  };
  const sheet = (
    <Sheet
      visible
      onClose={reply(false)}
      icon={icon}
      tone={destructive ? 'error' : 'brand'}
      title={title}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={reply(true)}
          />
          <Button variant="text" label={cancelLabel} onPress={reply(false)} />
        </>
      }
    >
      <Text color="secondary" center>
        {message}
      </Text>
    </Sheet>
  );
  return question.scheme ? <ThemeScope scheme={question.scheme}>{sheet}</ThemeScope> : sheet;
}
