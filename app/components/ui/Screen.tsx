import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/app/constants/theme';

import { Backdrop, type BackdropVariant } from './Backdrop';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  backdrop?: BackdropVariant;
  /** False when the content is a list that scrolls itself; it then adds its own gutter. */
  isScrollable?: boolean;
}

/** The frame of every screen: backdrop, safe areas, keyboard avoidance and scrolling. */
export function Screen(props: ScreenProps) {
  const { header, footer, backdrop = 'default', isScrollable = true, children } = props;
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-skyTop">
      <Backdrop variant={backdrop} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="w-full max-w-content flex-1 self-center"
          style={{ paddingTop: Math.max(insets.top, 8) + 8 }}
        >
          {header && <View className="px-5 pb-3">{header}</View>}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                flexGrow: 1,
                gap: 12,
                paddingHorizontal: layout.gutter,
                paddingBottom: footer ? 4 : bottomInset + layout.gutter,
              }}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && (
            <View
              className="gap-2 px-5 pt-3"
              style={{ paddingBottom: Math.max(bottomInset, hasTabBar ? 12 : layout.gutter) }}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
