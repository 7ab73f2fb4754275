import { App } from '@/App';
import { Icon } from '@/app/components/ui/Icon';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevPanel } from './DevPanel';
import { devServices } from './devServices';

export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const restartApp = () => {
    setIsPanelOpen(false);
    setLaunchCount(launchCount + 1);
  };

  return (
    <SafeAreaProvider>
      <App key={launchCount} services={devServices} />
      <Pressable
        testID="dev-panel-button"
        role="button"
        aria-label="Developer panel"
        hitSlop={{ left: 8 }}
        onPress={() => setIsPanelOpen(true)}
        className="absolute right-0 top-1/3 h-14 w-5 items-center justify-center rounded-l-lg bg-scrim"
      >
        <Icon name="wrench" size={14} />
      </Pressable>
      {isPanelOpen && (
        <DevPanel onSessionStored={restartApp} onClose={() => setIsPanelOpen(false)} />
      )}
    </SafeAreaProvider>
  );
}
