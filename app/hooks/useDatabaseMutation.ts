import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/app/context/AccountContext';
import { useShowToast } from '@/app/context/ToastContext';
import type { Executor } from '@/app/db/database';

/** Runs `write` in one transaction. A failure rolls it back and shows an error toast. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (db: Executor, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => database.write((db) => write(db, input)),
    onError: () => showToast({ message: t('common.saveFailed'), tone: 'error' }),
  });
}
