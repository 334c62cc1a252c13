import type { Attachment } from '@crewsched/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, layout } from '@/components/ui';
import { isImage, sizeLabel } from '@/lib/files';
import { size } from '@/theme';

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

export function FileLabel({ name, mimeType, sizeBytes }: Pick<Attachment, 'name' | 'mimeType' | 'sizeBytes'>) {
  return (
    <View style={[layout.row, layout.tall, styles.shrink]}>
      <Icon name={isImage({ mimeType }) ? 'photo' : 'document'} tone="accent" size={size.iconLarge} />
      <View style={styles.shrink}>
        <Text kind="smallStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text kind="tiny" tone="muted">
          {sizeLabel(sizeBytes)}
        </Text>
      </View>
    </View>
  );
}
