import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppleButton } from '@/app/components/auth/AppleButton';
import { LegalLinks } from '@/app/components/auth/LegalLinks';
import { RequestErrorCard } from '@/app/components/auth/RequestErrorCard';
import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Mascot } from '@/app/components/ui/Mascot';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/constants/routes';
import { useSession } from '@/app/context/SessionContext';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useAppleSignIn } from '@/app/hooks/useAppleSignIn';

/** Up to this window height, the content needs all the room. */
const COMPACT_HEIGHT = 568;

const NOTICE_ICONS = { expired: 'lock-clock', deleted: 'check-circle' } as const;

function SessionNotice({ reason }: { reason: keyof typeof NOTICE_ICONS }) {
  const { t } = useTranslation();
  const title = t(`auth.${reason}.title`);
  useAnnouncement(title);
  return <Banner icon={NOTICE_ICONS[reason]} title={title} message={t(`auth.${reason}.message`)} />;
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { expiredEmail, wasAccountDeleted } = useSession();
  const apple = useAppleSignIn();
  const isExpired = expiredEmail !== null;
  const hasNotice = isExpired || wasAccountDeleted;
  const spareHeight = Math.max(0, height - COMPACT_HEIGHT);

  const signUp = { label: t('auth.createAccount'), onPress: () => navigation.navigate('SignUp') };
  const signIn = {
    label: t(isExpired ? 'auth.signIn.submit' : 'auth.haveAccount'),
    onPress: () => navigation.navigate('SignIn'),
  };

  return (
    <Screen backdrop="hero">
      {hasNotice && <SessionNotice reason={isExpired ? 'expired' : 'deleted'} />}
      <View
        className={`grow items-center gap-2 ${hasNotice ? 'justify-center' : ''}`}
        style={
          hasNotice ? { paddingBottom: spareHeight * 0.5 } : { paddingTop: spareHeight * 0.25 }
        }
      >
        <Mascot size={height * (hasNotice ? 0.2 : 0.26)} />
        <Text
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={1.2}
          className="mt-2 text-[46px] leading-[54px]"
        >
          {t('common.appName')}
        </Text>
        {!hasNotice && (
          <Text tone="secondary" className="text-center text-[18px]">
            {t('auth.tagline')}
          </Text>
        )}
      </View>
      <View className="gap-2">
        {apple.errorMessage ? <RequestErrorCard message={apple.errorMessage} /> : null}
        <Button {...(isExpired ? signIn : signUp)} />
        {apple.isAvailable && <AppleButton isLoading={apple.isPending} onPress={apple.signIn} />}
        <Button variant="plain" size="compact" {...(isExpired ? signUp : signIn)} />
        <LegalLinks />
      </View>
    </Screen>
  );
}
