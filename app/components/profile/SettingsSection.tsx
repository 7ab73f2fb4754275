import type { PropsWithChildren } from 'react';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Row, type RowProps } from '@/app/components/ui/Row';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card className="gap-2 p-3 pt-4">
      <Text role="heading" variant="overline" tone="secondary" className="px-1.5">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function SettingsRow({ icon, color, ...row }: RowProps & { icon: IconName; color: string }) {
  return (
    <Row
      leading={<IconDisc icon={icon} color={color} size={34} />}
      trailing={<Icon name="chevron-right" color={colors.textSecondary} />}
      {...row}
    />
  );
}
