import { colors } from '@/app/constants/theme';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends RowProps {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow({ role = 'radio', isChecked, leading, ...row }: ChoiceRowProps) {
  return (
    <Row
      role={role}
      aria-checked={isChecked}
      isHighlighted={isChecked}
      leading={
        <>
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            color={isChecked ? colors.primary : colors.textSecondary}
          />
          {leading}
        </>
      }
      {...row}
    />
  );
}
