import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakeServices';
import { launchApp, pressControl } from '@/test/renderApp';

test('a failed read of the settings offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('The read failed.'));
  await launchApp(createFakeServices());

  await pressControl('Restart Moonstep');

  expect(await screen.findByText('Create an account')).toBeOnTheScreen();
});
