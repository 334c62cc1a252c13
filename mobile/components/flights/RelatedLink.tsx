import { Icon, Text, Touchable, layout } from '@/components/ui';
import { useLinkProps } from '@/components/viewer/useLinkProps';

export function RelatedLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable {...useLinkProps(url)} style={[layout.row, layout.spread, layout.tall]}>
      <Text kind="strong" tone="accent">
        {label}
      </Text>
      <Icon name="link" tone="accent" />
    </Touchable>
  );
}
