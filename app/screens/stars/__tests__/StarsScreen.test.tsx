import { fireEvent, screen } from '@testing-library/react-native';

import { buildReward, buildStarEvent, buildStarTask } from '@/test/records';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/renderApp';

const AWARD_LABEL = 'Give 2 stars for Stayed in bed';

async function openStarsTab(deltas: number[], accessLevel: 'pro' | 'expired' = 'pro') {
  await renderApp({
    accessLevel,
    records: {
      starTask: [buildStarTask()],
      reward: [buildReward()],
      starEvent: deltas.map((delta) => buildStarEvent({ delta })),
    },
  });
  fireEvent.press(await screen.findByText('Stars'));
  await advanceTime();
}

async function pressTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

test('a double tap on Redeem takes a balance of 6 to 1', async () => {
  await openStarsTab([3, 3]);
  await pressControl(/^Ice cream/);

  await pressTwice('Redeem');

  expect(await screen.findByLabelText('Mia has 1 star')).toBeOnTheScreen();
});

test('a double tap on a task awards it once', async () => {
  await openStarsTab([]);

  await pressTwice(AWARD_LABEL);

  expect(await screen.findByLabelText('Mia has 2 stars')).toBeOnTheScreen();
});

test('a task can be awarded again after its confirmation', async () => {
  await openStarsTab([]);
  await pressControl(AWARD_LABEL);
  await advanceTime(2000);

  await pressControl(AWARD_LABEL);

  expect(await screen.findByLabelText('Mia has 4 stars')).toBeOnTheScreen();
});

test('after Pro has expired, a task leads to the Store and awards nothing', async () => {
  await openStarsTab([4], 'expired');

  await pressControl(AWARD_LABEL);

  expect(screen.queryByRole('button', { name: AWARD_LABEL })).toBeNull();
  expect(screen.getByLabelText('Mia has 4 stars', { hidden: true })).toBeOnTheScreen();
});

test('the reward form refuses a cost of 101 at the field', async () => {
  await openStarsTab([]);
  await pressControl('Edit the star plan');
  await pressControl('Ice cream, 5 stars');
  await enterText('Cost in stars', '101');

  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
});

test('leaving a form that a suggestion filled in asks first', async () => {
  await openStarsTab([]);
  await pressControl('Edit the star plan');
  await pressControl('Add a reward');
  await pressControl('Zoo trip', 'radio');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
