import { View } from 'react-native';
import { IconTile, Text, layout } from '@/components/ui';
import { isImage, sizeLabel, type FileFacts } from '@/lib/files';

export function FileLabel({ name, mimeType, sizeBytes }: FileFacts) {
  return (
    <View style={[layout.row, layout.shrink]}>
      <IconTile icon={isImage({ mimeType }) ? 'photo' : 'document'} tone="fill" />
      <View style={layout.shrink}>
        <Text kind="smallStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text kind="code" tone="muted">
          {sizeLabel(sizeBytes)}
        </Text>
      </View>
    </View>
  );
}
