import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { useServices } from '@/app/context/ServicesContext';
import { buildFileName } from '@/app/domain/exportFiles';
import { useDocumentTask } from '@/app/hooks/useDocumentTask';

interface PdfButtonsProps {
  /** The words that the file's name is made of. */
  fileLabels: string[];
  buildHtml: () => Promise<string>;
  isDisabled?: boolean;
}

/** Print and Share for a document. The buttons stack when large text leaves no room. */
export function PdfButtons({ fileLabels, buildHtml, isDisabled }: PdfButtonsProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { runningTask, runTask } = useDocumentTask<'printHtml' | 'shareHtmlAsPdf'>();

  const outputPdf = (method: 'printHtml' | 'shareHtmlAsPdf') =>
    runTask(method, async () => {
      await documents[method](await buildHtml(), buildFileName(fileLabels, 'pdf', new Date()));
    });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="printer"
        label={t('documents.print')}
        className="grow"
        isDisabled={isDisabled}
        isLoading={runningTask === 'printHtml'}
        onPress={() => outputPdf('printHtml')}
      />
      <Button
        icon="export-variant"
        label={t('documents.share')}
        className="grow"
        isDisabled={isDisabled}
        isLoading={runningTask === 'shareHtmlAsPdf'}
        onPress={() => outputPdf('shareHtmlAsPdf')}
      />
    </View>
  );
}
