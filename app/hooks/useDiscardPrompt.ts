import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface DiscardPrompt {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Intercepts the back button and gesture of a form while `isDirty`, and closes the form once
 * `isFinished`. Pass the result to `DiscardSheet`.
 */
export function useDiscardPrompt(isDirty: boolean, isFinished: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    isOpen: blockedAction !== null,
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(null),
  };
}
