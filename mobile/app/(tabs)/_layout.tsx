import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/navigation/TabBar';
import { FaultScreen } from '@/components/session/FaultScreen';

export default function TabsLayout() {
  return (
    <Tabs
      unstable_screenErrorBoundary={FaultScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
