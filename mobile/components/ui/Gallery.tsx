import { useState } from 'react';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { showToast } from '@/stores/toast';
import { TONE_NAMES, typeScale, type TextKind, type ToneName } from '@/theme';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  Empty,
  Field,
  Page,
  PageScroll,
  Segmented,
  Sheet,
  Skeleton,
  Tag,
  Text,
  layout,
} from '.';

/** Every part of the kit on one page, for development. */
export function Gallery() {
  const [tone, setTone] = useState<ToneName>('accent');
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <Page>
      <BackHeader title="Gallery" parent={routes.schedule} />
      <PageScroll>
        <Segmented label="Tone" options={TONE_NAMES} labelOf={String} value={tone} onChange={setTone} />
        <Card>
          {(Object.keys(typeScale) as TextKind[]).map((kind) => (
            <Text key={kind} kind={kind} tone={tone}>
              {kind} 07:40 出頭
            </Text>
          ))}
          <View style={layout.row}>
            <Tag label="Tag" tone={tone} icon="flight" />
          </View>
        </Card>
        <Banner text="Banner" tone={tone} icon="info" />
        <Field label="Field" secret error="Its error" />
        <Button label="Open a sheet" onPress={() => setSheetOpen(true)} />
        <Button label="Show a toast" kind="secondary" onPress={() => showToast('Toast')} />
        <Skeleton />
        {sheetOpen && (
          <Sheet title="Sheet" onClose={() => setSheetOpen(false)}>
            <Empty icon="schedule" title="Empty" hint="What to do next" />
          </Sheet>
        )}
      </PageScroll>
    </Page>
  );
}
