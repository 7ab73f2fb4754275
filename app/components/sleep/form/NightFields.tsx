import { memo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NightTotal } from '@/app/components/sleep/NightTotal';
import { Banner } from '@/app/components/ui/Banner';
import { Card } from '@/app/components/ui/Card';
import { Stepper } from '@/app/components/ui/Stepper';
import { TextField } from '@/app/components/ui/TextField';
import { MAX_WAKING_COUNT, type NightFormValues, resolveFormTimes } from '@/app/domain/nightForm';
import type { Draft, SleepEntry } from '@/app/domain/records';
import { useNow } from '@/app/hooks/useNow';

import { NightTimeFields } from './NightTimeFields';
import { QualityField } from './QualityField';

interface NightFieldsProps {
  control: Control<NightFormValues, unknown, Draft<SleepEntry>>;
  values: NightFormValues;
  childName: string;
  editedEntry: SleepEntry | null;
  isAlreadyLogged: boolean;
  onsetErrorCode: string | undefined;
  qualityErrorCode: string | undefined;
  onChange: (name: keyof NightFormValues, value: string | number) => void;
}

/** Memoised, because a save changes the form's state several times and none of these props. */
export const NightFields = memo(function NightFields(props: NightFieldsProps) {
  const { values, onChange } = props;
  const { t } = useTranslation();
  const now = useNow();

  // The order of the times is checked on every change, because it spans several fields.
  const resolution = values.onset ? resolveFormTimes(values, props.editedEntry, now) : null;
  const timeErrorCodes =
    resolution?.isValid === false
      ? { [resolution.field]: resolution.error }
      : { onset: resolution ? undefined : props.onsetErrorCode };

  return (
    <>
      <NightTotal
        instants={resolution?.isValid ? resolution.instants : null}
        hint={
          resolution
            ? t('sleep.form.timesHint')
            : t('sleep.form.onsetHint', { name: props.childName })
        }
      />
      {props.isAlreadyLogged && (
        <Banner icon="information" message={t('sleep.form.alreadyLogged')} />
      )}
      <NightTimeFields times={values} errorCodes={timeErrorCodes} onChange={onChange} />
      <Card className="py-3">
        <Stepper
          label={t('sleep.form.wakings')}
          value={values.wakings}
          min={0}
          max={MAX_WAKING_COUNT}
          onChange={(wakings) => onChange('wakings', wakings)}
        />
      </Card>
      <QualityField
        value={values.quality}
        errorCode={props.qualityErrorCode}
        onChange={(quality) => onChange('quality', quality)}
      />
      <Card>
        <TextField multiline control={props.control} name="note" label={t('sleep.form.note')} />
      </Card>
    </>
  );
});
