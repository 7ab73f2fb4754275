import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text as NativeText, StyleSheet, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/app/components/ui/Text';
import { colors, fonts } from '@/app/constants/theme';
import { useShowToast } from '@/app/context/ToastContext';
import { isWebUrl } from '@/app/domain/articles';

const MAJOR_HEADING = { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 27 };
const MINOR_HEADING = { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 24 };

// Emphasis changes the font family, because each weight is a font file of its own.
const STYLES = StyleSheet.create({
  body: {
    marginTop: 8,
    gap: 12,
    color: colors.textPrimary,
    fontFamily: fonts.body,
    fontSize: 17,
    lineHeight: 26,
  },
  heading1: MAJOR_HEADING,
  heading2: MAJOR_HEADING,
  heading3: MINOR_HEADING,
  heading4: MINOR_HEADING,
  heading5: MINOR_HEADING,
  heading6: MINOR_HEADING,
  paragraph: {},
  strong: { fontFamily: fonts.heavy },
  blockquote: {
    gap: 4,
    marginTop: 8,
    padding: 16,
    borderRadius: 14,
    borderLeftWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceInset,
  },
  bullet_list: { gap: 8 },
  ordered_list: { gap: 8 },
  hr: { height: 1, backgroundColor: colors.track },
});

/** A link with any scheme but http or https stays plain text. */
function Link({ url, children }: PropsWithChildren<{ url: string }>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  if (!isWebUrl(url)) return children;

  const openUrl = () =>
    Linking.openURL(url).catch(() => showToast({ message: t('learn.linkFailed'), tone: 'error' }));
  return (
    <NativeText role="link" className="underline" onPress={openUrl}>
      {children}
    </NativeText>
  );
}

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" className="mt-3">
    {children}
  </View>
);

const RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  textgroup: (node, children) => (
    <Text key={node.key} className="text-[17px] leading-[26px]">
      {children}
    </Text>
  ),
  softbreak: () => ' ',
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-1.5">
      <Text tone="primary" className="min-w-4 font-heavy text-[17px] leading-[26px]">
        {list?.type === 'ordered_list' ? `${node.index + (list.attributes.start ?? 1)}.` : '•'}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  link: (node, children) => (
    <Link key={node.key} url={node.attributes.href}>
      {children}
    </Link>
  ),
};

export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown mergeStyle={false} style={STYLES} rules={RULES}>
      {markdown}
    </Markdown>
  );
}
