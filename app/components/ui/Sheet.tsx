import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { Motion } from '@legendapp/motion';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '@/app/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal from a view at a time, so a
 * second sheet either replaces the first or is rendered among its children.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Overlay isOpen useRNModal animationPreset="none" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + 24 }}
        />
        <Motion.View
          initial={{ y: isMotionReduced ? 0 : 64 }}
          animate={{ y: 0 }}
          transition={{ type: 'timing', duration: 220, easing: 'easeOut' }}
          style={[styles.panel, { paddingBottom: Math.max(insets.bottom, layout.gutter) }]}
          onAccessibilityEscape={onClose}
        >
          <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-5">
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
        </Motion.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surfaceSolid,
  },
});
