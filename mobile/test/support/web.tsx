// Stands in for other people's sites, and for react-native-webview as its source behaves on each platform.
import { Component } from 'react';
import { Platform, Text } from 'react-native';

interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
  redirect?: string;
  cookie?: string;
}

const PART_BYTES = 65_536;

export const web = {
  /** A site that is left out cannot be reached. */
  sites: {} as Record<string, Reply | ((cookie?: string) => Reply)>,
  /** On Android, fetch and every WebView share one jar. */
  cookie: undefined as string | undefined,
  appRequests: [] as RequestInit[],
  publicDownloads: [] as string[],
};

function ask(url: string, withCookies = true): Reply | undefined {
  const site = web.sites[url.split('#')[0]];
  const reply = typeof site === 'function' ? site(withCookies ? web.cookie : undefined) : site;
  if (withCookies && reply?.cookie) web.cookie = reply.cookie;
  return reply;
}

export async function fetchFromWeb(url: string, request: RequestInit) {
  web.appRequests.push(request);
  const reply = ask(url, request.credentials !== 'omit');
  if (!reply) throw new Error('Unable to resolve host');
  if (reply.redirect) return fetchFromWeb(reply.redirect, request);
  let rest = new Uint8Array(Buffer.from(reply.body ?? ''));
  async function read() {
    const value = rest.subarray(0, PART_BYTES);
    rest = rest.subarray(PART_BYTES);
    return value.length ? { value, done: false } : { done: true };
  }
  const body = { getReader: () => ({ read }) };
  return { url: url.split('#')[0], ok: (reply.status ?? 200) < 300, headers: new Headers(reply.headers), body };
}

export class WebView extends Component<any, { text?: string }> {
  state = { text: undefined };
  posted: any[] = [];

  componentDidMount() {
    // The native view is made after the render.
    setTimeout(() => {
      if (this.props.incognito) web.cookie = undefined;
      this.load(this.props.source.uri);
    });
  }

  /** A tap, a redirect or a script's doing. Unlike the `source`, the app is asked first. */
  navigate(url: string) {
    if (this.props.onShouldStartLoadWithRequest({ url })) setTimeout(() => this.load(url));
  }

  /** Android does not ask before it posts a form. */
  submit(url: string) {
    this.load(url);
  }

  private load(url: string) {
    const reply = url.startsWith('http') ? ask(url) : { headers: { 'Content-Type': 'text/html' } };
    if (!reply) return this.props.onError({ nativeEvent: { url } });
    if (reply.redirect) return this.navigate(reply.redirect);
    const isDrawn = reply.headers?.['Content-Type']?.startsWith('text/html') && !reply.headers['Content-Disposition'];
    if (Platform.OS === 'android' && !isDrawn) return web.publicDownloads.push(url);
    this.setState({ text: String(reply.body ?? '') });
    this.props.onLoadStart?.({ nativeEvent: { url } });
    this.props.onLoad?.({ nativeEvent: { url } });
    this.props.onNavigationStateChange?.({ url });
    if (url.endsWith('pdf-viewer.html')) this.props.onMessage({ nativeEvent: { data: 'ready' } });
  }

  injectJavaScript(script: string) {
    new Function('location', script)({ assign: (url: string) => this.navigate(url) });
  }

  postMessage(message: string) {
    this.posted.push(JSON.parse(message));
  }

  render() {
    return <Text>{this.state.text}</Text>;
  }
}
