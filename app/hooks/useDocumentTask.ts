import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/app/context/ToastContext';

/**
 * Runs one task at a time, because the system refuses a second share sheet or print dialog. A
 * failure shows an error toast.
 */
export function useDocumentTask<Name extends string>() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [runningTask, setRunningTask] = useState<Name | null>(null);
  // State alone would admit a second tap that arrives before the next render.
  const isRunning = useRef(false);

  const runTask = async (name: Name, task: () => Promise<void>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTask(name);
    try {
      await task();
    } catch {
      showToast({ message: t('documents.failed'), tone: 'error' });
    } finally {
      isRunning.current = false;
      setRunningTask(null);
    }
  };

  return { runningTask, runTask };
}
