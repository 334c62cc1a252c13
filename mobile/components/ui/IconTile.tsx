import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/meanings';
import { corner, useTints, type ToneName } from '@/theme';
import { layout } from './layout';

const styles = StyleSheet.create({ tile: { borderRadius: corner.input } });

/** An icon on its tone's ground. It is square, since round ones are buttons. */
export function IconTile({ icon, tone = 'muted' }: { icon: IconName; tone?: ToneName }) {
  return (
    <View style={[layout.target, styles.tile, useTints()[tone]]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
