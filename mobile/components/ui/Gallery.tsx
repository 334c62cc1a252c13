import { useState } from 'react';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { showToast } from '@/stores/toast';
import { TONE_NAMES, typeScale, useTints, type TextKind, type ToneName } from '@/theme';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  CardFooter,
  CountBadge,
  Empty,
  Field,
  IconButton,
  IconTile,
  Page,
  PageScroll,
  Segmented,
  Sheet,
  Skeleton,
  Spotlight,
  Tag,
  Text,
  layout,
} from '.';

const toast = () => showToast('Toast');

/** Every part of the kit on one page, for development. */
export function Gallery() {
  const [tone, setTone] = useState<ToneName>('accent');
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <Page>
      <BackHeader title="Gallery" parent={routes.schedule} />
      <PageScroll>
        <Segmented label="Tone" options={TONE_NAMES} labelOf={String} value={tone} onChange={setTone} />
        <Spotlight>
          <Text kind="label" tone="muted">
            Spotlight
          </Text>
          <Text kind="hero" tone="accent">
            07:40
          </Text>
        </Spotlight>
        <Card style={useTints()[tone]}>
          {(Object.keys(typeScale) as TextKind[]).map((kind) => (
            <Text key={kind} kind={kind} tone={tone}>
              {kind} 07:40 出頭
            </Text>
          ))}
        </Card>
        <Card>
          <View style={layout.row}>
            <IconTile icon="flight" tone={tone} />
            <Tag label="Tag" tone={tone} icon="flight" />
            <CountBadge count={3} tone={tone} />
          </View>
          <CardFooter>
            <Button compact label="Compact" onPress={toast} />
            <Button kind="quiet" label="Quiet" onPress={toast} />
            <IconButton icon="send" tone="fill" label="Icon button" onPress={toast} />
          </CardFooter>
        </Card>
        <Banner text="Banner" tone={tone} icon="info" />
        <Field label="Field" secret error="Its error" />
        <Button label="Open a sheet" onPress={() => setSheetOpen(true)} />
        <Button label="Show a toast" kind="secondary" onPress={toast} />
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
