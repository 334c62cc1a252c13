import { Icon, Text, Touchable, layout } from '@/components/ui';
import { useLinkBrowser } from './useLinkBrowser';

export function RelatedLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable role="link" onPress={useLinkBrowser(url)} style={[layout.row, layout.spread, layout.tall]}>
      <Text kind="strong" tone="accent">
        {label}
      </Text>
      <Icon name="link" tone="accent" />
    </Touchable>
  );
}
