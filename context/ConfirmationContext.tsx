import { createContext, useCallback, useState, type PropsWithChildren } from 'react';

import { ConfirmDialog, type Confirmation } from '@/components/ui/ConfirmDialog';

import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = { confirmation: Confirmation; resolve: (confirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ confirmation, resolve })),
    [],
  );

  function answerConfirmation(confirmed: boolean) {
    pending?.resolve(confirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmDialog {...pending.confirmation} onAnswer={answerConfirmation} />}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
