import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Render `confirmSheet` anywhere in the screen, then `if (await confirm({...}))`. */
export function useConfirm() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();

  function answer(agreed: boolean) {
    setAsked(undefined);
    asked?.resolve(agreed);
  }

  return {
    confirm: (question: Question) =>
      new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    confirmSheet: asked && (
      <Sheet visible title={asked.title} onClose={() => answer(false)}>
        <Text colour="secondary">{asked.message}</Text>
        <Button
          label={asked.confirmLabel}
          tone={asked.destructive ? 'danger' : 'brand'}
          onPress={() => answer(true)}
        />
        <Button
          label={asked.cancelLabel ?? t('common.cancel')}
          variant="tinted"
          onPress={() => answer(false)}
        />
      </Sheet>
    ),
  };
}
