import { useWindowDimensions, View } from 'react-native';

import { Mascot } from './Mascot';
import { Text } from './Text';

/** The mascot, title and lead text at the top of a screen. */
export function Intro({ title, message }: { title: string; message?: string }) {
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-1 pb-2">
      <Mascot size={height * 0.13} />
      <Text role="heading" variant="title" className="mt-1 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
