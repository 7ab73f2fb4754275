import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';

export function ImportFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('sleepImport.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
