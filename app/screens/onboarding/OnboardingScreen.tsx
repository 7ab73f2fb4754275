import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { BedtimeField, BirthDateField, NameField } from '@/app/components/children/ChildFields';
import { SlideIndicator } from '@/app/components/onboarding/SlideIndicator';
import { SignOutSheet } from '@/app/components/profile/SignOutSheet';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { createResolver } from '@/app/components/ui/createResolver';
import { IconButton } from '@/app/components/ui/IconButton';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { type Setting, useSetting } from '@/app/context/SettingsContext';
import {
  type ChildFormValues,
  createChild,
  createChildFormSchema,
  EMPTY_CHILD_FORM,
} from '@/app/domain/children';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useNow } from '@/app/hooks/useNow';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

/** Each slide asks for the form field of its name. */
const SLIDES = ['name', 'birthDate', 'targetBedtime'] as const;

const SLIDE_INDEX: Setting<number> = { key: 'onboardingSlideIndex', defaultValue: 0 };
const DRAFT: Setting<ChildFormValues> = { key: 'onboardingDraft', defaultValue: EMPTY_CHILD_FORM };

export function OnboardingScreen() {
  const { t } = useTranslation();
  const saveChild = useSaveRecord('child');
  const [childId] = useState(randomUUID);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [slideIndex, setSlideIndex] = useSetting(SLIDE_INDEX);
  const [draft, setDraft] = useSetting(DRAFT);
  const { control, handleSubmit, subscribe, trigger } = useForm({
    resolver: createResolver(createChildFormSchema(useNow())),
    defaultValues: draft,
    mode: 'onChange',
  });
  const slide = SLIDES[slideIndex] ?? 'name';
  const isLastSlide = slideIndex === SLIDES.length - 1;
  const title = t(`children.onboarding.${slide}.title`, { name: draft.name.trim() });
  useAnnouncement(title);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setDraft(values) }),
    [subscribe, setDraft],
  );

  useEffect(() => {
    if (slideIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSlideIndex(slideIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [slideIndex, setSlideIndex]);

  const showNextSlide = async () => {
    if (await trigger(slide)) setSlideIndex(slideIndex + 1);
  };

  const clearProgress = () => {
    setSlideIndex(0);
    setDraft(EMPTY_CHILD_FORM);
  };

  const submitForm = handleSubmit(
    (values) =>
      saveChild.mutate(createChild(childId, values, new Date()), { onSuccess: clearProgress }),
    (errors) => setSlideIndex(SLIDES.findIndex((field) => field in errors)),
  );

  return (
    <Screen
      header={
        <View className="min-h-11 flex-row items-center justify-between">
          <View className="w-11">
            {slideIndex > 0 && (
              <IconButton
                icon="chevron-left"
                label={t('common.back')}
                onPress={() => setSlideIndex(slideIndex - 1)}
              />
            )}
          </View>
          <SlideIndicator slideIndex={slideIndex} slideCount={SLIDES.length} />
          <IconButton
            icon="logout"
            label={t('auth.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
        </View>
      }
      footer={
        <Button
          label={t(isLastSlide ? 'children.onboarding.submit' : 'children.onboarding.next')}
          isLoading={saveChild.isPending}
          onPress={isLastSlide ? submitForm : showNextSlide}
        />
      }
    >
      <Intro title={title} message={t(`children.onboarding.${slide}.message`)} />
      <Card className="p-3">
        {slide === 'name' && <NameField control={control} onSubmit={showNextSlide} />}
        {slide === 'birthDate' && <BirthDateField control={control} />}
        {slide === 'targetBedtime' && <BedtimeField control={control} />}
      </Card>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
