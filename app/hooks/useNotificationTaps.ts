import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useServices } from '@/app/context/ServicesContext';
import type { NotificationTarget } from '@/app/services/notifications';

/** Opens what a tapped notification refers to. The root stack must already be mounted. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { child, allChildren, selectChild } = useSelectedChild();

  const getTopRouteName = () => navigation.getState()?.routes.at(-1)?.name;

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    if (!('childId' in target)) return navigation.navigate(target.screen);
    if (!allChildren.some(({ id }) => id === target.childId)) return;
    if (getTopRouteName() === 'Run' && child.id === target.childId) return;

    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    // A form with unsaved changes blocks the action, and must keep the child that it is about.
    if (getTopRouteName() !== 'Tabs') return;
    selectChild(target.childId);
    if (target.screen === 'Run') navigation.navigate('Run');
  });

  useEffect(() => notifications.addTapListener((target) => openTarget(target)), [notifications]);
}
