import { createInstance } from 'i18next';

import { getMessages } from '@/app/i18n/resources';
import { buildStep } from '@/test/records';

import { getStepAppearance } from '../stepAppearance';

function createGermanTranslator() {
  return createInstance().init({
    lng: 'de',
    resources: { de: { translation: getMessages('de') } },
  });
}

test("a catalog step's title follows the app's language", async () => {
  const step = buildStep('bath', { title: 'Bath' });

  expect(getStepAppearance(step, await createGermanTranslator()).title).toBe('Baden');
});

test('a custom step keeps its title', async () => {
  const step = buildStep('bath', { title: 'Bath', catalogKey: null });

  expect(getStepAppearance(step, await createGermanTranslator()).title).toBe('Bath');
});
