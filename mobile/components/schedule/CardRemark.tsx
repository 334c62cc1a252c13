import type { Lodging, RosterContext, Stay } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Icon, Text, layout } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { stayLabel } from '@/lib/stepText';
import { size, space } from '@/theme';

const styles = StyleSheet.create({
  remark: { alignItems: 'flex-start', paddingTop: space.xs, paddingBottom: space.sm },
  icon: { paddingTop: space.hair },
});

export function CardRemark({ icon, children }: { icon: IconName; children: ReactNode }) {
  return (
    <View style={[layout.row, styles.remark]}>
      <View style={styles.icon}>
        <Icon name={icon} size={size.iconSmall} />
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

interface StayProps {
  stay: Stay | undefined;
  lodging: Lodging | null;
  context: RosterContext;
}

/** The office can book a hotel at the base too, and can leave a stay's hotel out. */
export function StayRemark({ stay, lodging, context }: StayProps) {
  const { t } = useTranslation();
  const contact = joinFacts([lodging?.phone, lodging?.address]);
  return (
    <CardRemark icon="rest">
      <Text kind="smallStrong">{joinFacts([stay && stayLabel(t, stay, context), lodging?.hotel])}</Text>
      {contact ? (
        <Text selectable kind="small" tone="muted">
          {contact}
        </Text>
      ) : null}
    </CardRemark>
  );
}
