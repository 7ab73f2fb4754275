import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { Countdown } from '@/app/components/timer/Countdown';
import { MuteButton } from '@/app/components/timer/MuteButton';
import { TimerDisc } from '@/app/components/timer/TimerDisc';
import { useDiscSize } from '@/app/components/timer/useDiscSize';
import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { IconButton } from '@/app/components/ui/IconButton';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { RoutineStep } from '@/app/domain/records';
import type { Timer } from '@/app/domain/timer';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useIsSpeechEnabled } from '@/app/hooks/useSoundSettings';
import { useSpokenText } from '@/app/hooks/useSpokenText';

const RESERVED_HEIGHT = 408;
const LONG_TITLE_LENGTH = 18;
const COMPACT_DISC_SIZE = 220;

interface StepCardProps {
  step: RoutineStep;
  timer: Timer | null;
  /** Null on the first step. */
  onPrevious: (() => void) | null;
}

function SpeechButton() {
  const { t } = useTranslation();
  const [isSpeechEnabled, setIsSpeechEnabled] = useIsSpeechEnabled();
  return (
    <IconButton
      icon={isSpeechEnabled ? 'account-voice' : 'account-voice-off'}
      label={t(isSpeechEnabled ? 'run.disableSpeech' : 'run.enableSpeech')}
      onPress={() => setIsSpeechEnabled(!isSpeechEnabled)}
    />
  );
}

export function StepCard({ step, timer, onPrevious }: StepCardProps) {
  const { t } = useTranslation();
  const { title, icon, color } = getStepAppearance(step, t);
  const isTitleLong = title.length > LONG_TITLE_LENGTH;
  const discSize = useDiscSize(RESERVED_HEIGHT + (isTitleLong ? 24 : 0));
  const isCompact = discSize < COMPACT_DISC_SIZE;
  useSpokenText(title);
  useAnnouncement(title);

  return (
    <Card className="gap-0 p-3">
      <View className={`items-center ${isCompact ? 'gap-2 pt-3' : 'gap-5 pt-8'}`}>
        {timer ? (
          <TimerDisc timer={timer} color={color} size={discSize}>
            <Icon name={icon} color={color} size={Math.round(discSize * 0.42)} />
          </TimerDisc>
        ) : (
          <IconDisc icon={icon} color={color} size={discSize} />
        )}
        <Text
          role="heading"
          variant={isTitleLong || isCompact ? 'title' : 'figure'}
          className={`text-center ${isTitleLong ? 'text-[24px] leading-[30px]' : ''}`}
        >
          {title}
        </Text>
      </View>
      <View className="min-h-11 flex-row items-center">
        <View className="w-11">
          {onPrevious && (
            <IconButton icon="undo-variant" label={t('run.previousStep')} onPress={onPrevious} />
          )}
        </View>
        <View className="mr-11 flex-1 items-center">
          {timer && <Countdown timer={timer} variant="title" tone="secondary" />}
        </View>
      </View>
      <View className="absolute left-3 top-3">
        <SpeechButton />
      </View>
      <View className="absolute right-3 top-3">
        <MuteButton />
      </View>
    </Card>
  );
}
