import type { AppleSignIn } from '@/app/services/appleSignIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

const SUBJECT_KEY = 'fakeApple.subject';

/** Each device has one Apple ID. */
async function getSubject(): Promise<string> {
  const subject = (await AsyncStorage.getItem(SUBJECT_KEY)) ?? `apple-${randomUUID().slice(0, 8)}`;
  await AsyncStorage.setItem(SUBJECT_KEY, subject);
  return subject;
}

/** Builds the code that server/dev/fake_apple.py accepts. */
export const fakeAppleSignIn: AppleSignIn = {
  async authorize() {
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    return { code: `${await getSubject()}:${nonceHash}`, nonce };
  },
};
