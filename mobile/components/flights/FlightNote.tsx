import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Card, Icon, Text, layout } from '@/components/ui';
import { useTints, type ToneName } from '@/theme';

interface Props {
  testID: string;
  tone: ToneName;
  icon: IconName;
  title: string;
  onPress?(): void;
  children?: ReactNode;
}

/** Something to know before going by a flight's times. */
export function FlightNote({ tone, icon, title, children, ...card }: Props) {
  return (
    <Card style={[layout.tightStack, useTints()[tone]]} {...card}>
      <View style={layout.row}>
        <Icon name={icon} tone={tone} />
        <Text kind="subheading" tone={tone} aria-live="polite" style={layout.fill}>
          {title}
        </Text>
        {card.onPress && <Icon name="forward" tone={tone} />}
      </View>
      {children}
    </Card>
  );
}
