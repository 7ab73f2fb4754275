import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/app/components/ui/Chip';
import type { StarSuggestion } from '@/app/constants/starSuggestions';

interface SuggestionChipsProps {
  suggestions: readonly StarSuggestion[];
  currentTitle: string;
  onSelect: (suggestion: StarSuggestion & { title: string }) => void;
}

/** Suggestions that fill in a new task or reward. The row extends across the screen's gutters. */
export function SuggestionChips({ suggestions, currentTitle, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('stars.plan.ideas')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {suggestions.map((suggestion) => {
        const title = t(`stars.suggestions.${suggestion.key}`);
        return (
          <Chip
            key={suggestion.key}
            label={title}
            isSelected={title === currentTitle}
            onPress={() => onSelect({ ...suggestion, title })}
          />
        );
      })}
    </ScrollView>
  );
}
