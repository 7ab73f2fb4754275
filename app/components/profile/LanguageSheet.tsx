import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { Sheet } from '@/app/components/ui/Sheet';
import { type LanguagePreference, useLanguage } from '@/app/hooks/useLanguage';
import { LANGUAGES } from '@/app/i18n/resources';

const OPTIONS: LanguagePreference[] = ['device', ...LANGUAGES];

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguage();
  return (
    <Sheet title={t('profile.language.title')} onClose={onClose}>
      {OPTIONS.map((option) => (
        <ChoiceRow
          key={option}
          title={t(`profile.language.${option}`)}
          isChecked={option === preference}
          onPress={() => {
            setPreference(option);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
