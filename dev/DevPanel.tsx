import { Chip } from '@/app/components/ui/Chip';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Row } from '@/app/components/ui/Row';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { useState } from 'react';
import { Linking, View } from 'react-native';

import { devServices } from './devServices';
import { fakeBilling, type PurchaseOutcome, setPurchaseOutcome } from './fakes/billing';
import { storeTestSession, TEST_LOGINS } from './testLogins';

const PURCHASE_OUTCOMES: PurchaseOutcome[] = ['purchased', 'cancelled', 'failed', 'pending'];

interface DevPanelProps {
  onSessionStored: () => void;
  onClose: () => void;
}

export function DevPanel({ onSessionStored, onClose }: DevPanelProps) {
  const [outcome, setOutcome] = useState(fakeBilling.nextOutcome);
  const [error, setError] = useState<string>();

  const signIn = (template: string) =>
    storeTestSession(template).then(onSessionStored, (cause: unknown) => setError(String(cause)));

  const selectOutcome = (nextOutcome: PurchaseOutcome) => {
    setPurchaseOutcome(nextOutcome);
    setOutcome(nextOutcome);
  };

  return (
    <Sheet title="Developer panel" onClose={onClose}>
      <Text variant="overline" tone="secondary">
        Sign in as
      </Text>
      {Object.entries(TEST_LOGINS).map(([template, title]) => (
        <Row key={template} title={title} onPress={() => signIn(template)} />
      ))}
      <ErrorText message={error} />
      <Text variant="overline" tone="secondary" className="mt-3">
        Result of a purchase
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {PURCHASE_OUTCOMES.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === outcome}
            onPress={() => selectOutcome(option)}
          />
        ))}
      </View>
      <Text variant="overline" tone="secondary" className="mt-3">
        E-mail
      </Text>
      <Row
        title="Open the mailbox"
        onPress={() => Linking.openURL(`${devServices.apiUrl}/dev/mailbox`)}
      />
    </Sheet>
  );
}
