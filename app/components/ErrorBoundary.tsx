import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState title={t('common.crash.title')} message={t('common.crash.message')}>
          <Button label={t('common.crash.restart')} onPress={onRestart} />
        </EmptyState>
      </View>
    </Screen>
  );
}

/** Restarting mounts `children` again. Saved records and the queue are in SQLite, and remain. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
  }
}
