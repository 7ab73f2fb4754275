import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { MASCOT_SVG } from '@/app/constants/mascot';

export const Mascot = memo(function Mascot({ size }: { size: number }) {
  return <SvgXml aria-hidden xml={MASCOT_SVG} width={size} height={size} />;
});
