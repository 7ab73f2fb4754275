import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { Child, Routine } from '@/app/domain/records';
import { useDocumentFonts } from '@/app/hooks/useDocumentFonts';
import { useEntitlement } from '@/app/hooks/useEntitlement';

import { BoardPreview } from './BoardPreview';
import { buildBoardHtml } from './html/boardHtml';
import { PdfButtons } from './PdfButtons';
import { useBoardContent } from './useBoardContent';

export function RoutineBoard({ child, routine }: { child: Child; routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, accessLevel } = useEntitlement();
  const content = useBoardContent(child, routine);
  const readFonts = useDocumentFonts(['Display', 'Body', 'Strong', 'Icons']);

  const footer = isPro ? (
    <PdfButtons
      fileLabels={[t('documents.board.fileLabel'), child.name]}
      buildHtml={async () => buildBoardHtml(content, await readFonts())}
    />
  ) : (
    <Button
      label={t(accessLevel === 'expired' ? 'common.renewPro' : 'common.seePro')}
      onPress={() => navigation.navigate('Store')}
    />
  );

  return (
    <Screen header={<Header title={t('documents.board.title')} />} footer={footer}>
      {!isPro && (
        <Banner
          icon="lock"
          title={t('documents.board.locked.title')}
          message={t('documents.board.locked.message')}
        />
      )}
      <BoardPreview content={content} />
      {isPro && (
        <Banner
          icon="cellphone-off"
          title={t('documents.board.tip.title')}
          message={t('documents.board.tip.message')}
        />
      )}
    </Screen>
  );
}
