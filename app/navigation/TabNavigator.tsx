import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/app/components/ui/Icon';
import type { IconName } from '@/app/constants/icons';
import type { TabRoutes } from '@/app/constants/routes';
import { colors, fonts } from '@/app/constants/theme';
import { HomeScreen } from '@/app/screens/home/HomeScreen';
import { LearnScreen } from '@/app/screens/learn/LearnScreen';
import { ProfileScreen } from '@/app/screens/profile/ProfileScreen';
import { SleepScreen } from '@/app/screens/sleep/SleepScreen';
import { StarsScreen } from '@/app/screens/stars/StarsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICON_HEIGHT = 44;
const TAB_LABEL_HEIGHT = 16;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'weather-night',
  Sleep: 'bed',
  Learn: 'book-open-variant',
  Stars: 'star',
  Profile: 'account-circle',
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={color} size={26} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: 12 },
        tabBarStyle: {
          height: TAB_ICON_HEIGHT + TAB_LABEL_HEIGHT * Math.min(fontScale, 2) + insets.bottom,
          paddingTop: 3,
          borderTopWidth: 0,
          backgroundColor: colors.surfaceSolid,
        },
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Sleep" component={SleepScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Stars" component={StarsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
