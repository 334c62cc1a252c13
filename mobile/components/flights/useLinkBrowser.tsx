import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Failed, IconButton, Loading, Page, Text, layout } from '@/components/ui';
import { ApiError } from '@/lib/apiError';

const isSecure = (url: string) => URL.canParse(url) && new URL(url).protocol === 'https:';

/** It shares no cookies, and is never given the session's token. */
function Browser({ url, onClose }: { url: string; onClose(): void }) {
  const { t } = useTranslation();
  const [host, setHost] = useState(new URL(url).host);
  const [failed, setFailed] = useState(false);
  return (
    <Modal visible={useIsFocused()} statusBarTranslucent onRequestClose={onClose}>
      <Page>
        <View style={[layout.row, layout.gutter]}>
          <Text kind="strong" style={layout.fill}>
            {host}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {failed ? (
          <Failed error={new ApiError('unreachable')} onRetry={() => setFailed(false)} />
        ) : (
          <WebView
            incognito
            startInLoadingState
            source={{ uri: url }}
            // What the whitelist refuses is handed to other apps, so it lets all through to our own check.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={(request) => isSecure(request.url)}
            onNavigationStateChange={(page) => isSecure(page.url) && setHost(new URL(page.url).host)}
            setSupportMultipleWindows={false}
            renderLoading={() => <Loading />}
            onError={() => setFailed(true)}
          />
        )}
      </Page>
    </Modal>
  );
}

export function useLinkBrowser(url: string) {
  const [isOpen, setOpen] = useState(false);
  return { open: () => setOpen(true), browser: isOpen && <Browser url={url} onClose={() => setOpen(false)} /> };
}
