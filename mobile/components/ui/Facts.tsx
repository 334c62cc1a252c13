import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  facts: (string | false | null | undefined)[];
}

/** Facts with dots between. A line breaks between two of them, so "1 h 30 min late" does not leave "30 min late". */
export function Facts({ facts, ...text }: Props) {
  return (
    <View style={layout.phrases}>
      {facts.filter(Boolean).map((fact, index, shown) => (
        <Text key={index} {...text}>
          {index < shown.length - 1 ? `${fact} · ` : fact}
        </Text>
      ))}
    </View>
  );
}
