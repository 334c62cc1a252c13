// Related links and addresses in messages, in the in-app browser.
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { signOut } from '@/services/session/account';
import { MEGABYTE, pdfFile } from '../../server/test/support/files';
import {
  activateAs,
  currentSession,
  flightDetails,
  flyingDay,
  inDays,
  launchApp,
  newCrew,
  ok,
  server,
} from './support';
import { WebView, fetchFromWeb, web } from './support/web';

jest.mock('react-native-webview', () => require('./support/web'));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/pdf-viewer.html' }) }) },
}));

configure({ asyncUtilTimeout: 30_000 });

const LINK = 'https://guide.example/cts';
const CHART = 'https://files.example/get?id=7';
// Other test files put their own records on nearer flights.
const date = inDays(11);
const flightId = `CS053-${date.replaceAll('-', '')}-HND`;
const chart = pdfFile('Chart', 200_000);
const pdf = { headers: { 'Content-Type': 'application/pdf' }, body: chart };
const page = (body: string) => ({ headers: { 'Content-Type': 'text/html; charset=utf-8' }, body });

const { disk } = jest.requireMock('expo-file-system');
const press = async (name: string) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
const views = () => screen.UNSAFE_getAllByType(WebView).map(({ instance }) => instance as WebView);
const tap = (url: string) => act(() => views()[0].navigate(url));

async function openLink(sites: typeof web.sites) {
  web.sites = sites;
  launchApp(`/flights/${flightId}`);
  fireEvent.press(await screen.findByRole('link', { name: 'Airport guide' }));
}

beforeAll(async () => {
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(date)]);
  await ok(
    server.office.put(`/flights/${flightId}`, flightDetails(date, { links: [{ label: 'Airport guide', url: LINK }] })),
  );
  await activateAs(crew);
  const realFetch = fetch;
  globalThis.fetch = (url: any, request: any): any =>
    (url.startsWith(server.url) ? realFetch : fetchFromWeb)(url, request);
});

afterEach(() => {
  expect(web.publicDownloads.splice(0)).toEqual([]);
  expect(JSON.stringify(web.appRequests.splice(0))).not.toMatch(/authorization|bearer/i);
});

afterAll(() => act(signOut));

test('an https address in a message opens inside the app', async () => {
  const { id } = await ok(server.office.post('/conversations', { accountId: currentSession().userId, desk: 'Ops' }));
  await ok(server.office.post(`/conversations/${id}/messages`, { text: `詳細は${LINK}をご覧ください` }));
  web.sites = { [LINK]: page('Guide') };
  launchApp(`/chat/${id}`);
  fireEvent.press(await screen.findByRole('link', { name: LINK }));
  expect(await screen.findByText('Guide')).toBeTruthy();
});

test('a link opens inside the app, names its host, follows only https, and is not given the token', async () => {
  const insecure = ['http://guide.example/', 'file:///data', 'intent://app', 'httpsx://a'];
  await openLink({ [LINK]: page('Guide'), 'https://other.example/': page('Other') });
  await screen.findByText('Guide');
  const { source, incognito, onShouldStartLoadWithRequest: follows } = views()[0].props;
  expect([Object.keys(source), incognito]).toEqual([['uri'], true]);
  expect(source.uri).not.toContain(currentSession().token);
  expect(insecure.filter((url) => follows({ url }))).toEqual([]);

  tap('https://other.example/');
  await screen.findByText('Other');
  expect(screen.getByRole('heading', { name: 'other.example' })).toBeTruthy();
});

test('with no line it says so, and Retry opens it', async () => {
  await openLink({});
  await screen.findByText('Connection required');
  web.sites[LINK] = page('Guide');
  await press('Retry');
  expect(await screen.findByText('Guide')).toBeTruthy();
});

test('so it does when the system ends the page', async () => {
  await openLink({ [LINK]: page('Guide') });
  await screen.findByText('Guide');
  act(() => views()[0].props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']());
  await press('Retry');
  expect(await screen.findByText('Guide')).toBeTruthy();
});

function iosTests() {
  test('the WebView draws a PDF by itself', async () => {
    await openLink({ [LINK]: pdf });
    await screen.findByText(/^%PDF-/);
    expect(web.appRequests).toEqual([]);
  });
}

function androidTests() {
  const expectChartShown = () =>
    waitFor(() => {
      const parts = views().at(-1)!.posted.slice(0, -1);
      expect(Buffer.concat(parts.map(({ data }) => Buffer.from(data, 'base64'))).equals(chart)).toBe(true);
    });

  test.each([
    ['at an address that does not say so', pdf],
    ['behind a redirect to another host', { redirect: CHART }],
    ['served as bytes of no kind', { headers: { 'Content-Type': 'application/octet-stream' }, body: chart }],
    ['served as text', { headers: { 'Content-Type': 'text/plain' }, body: chart }],
    ['served with no type', { body: chart }],
  ])('a PDF %s is drawn by the app', async (_how, reply) => {
    await openLink({ [LINK]: reply, [CHART]: pdf });
    await expectChartShown();
  });

  test('so is one tapped inside a page, which stays as it was', async () => {
    await openLink({ [LINK]: page('Guide'), [CHART]: pdf });
    await screen.findByText('Guide');
    tap(CHART);
    await expectChartShown();
    expect(screen.queryByText('Guide')).toBeNull();
    // The page refreshes itself.
    tap(LINK);
    await expectChartShown();
    await press('Back');
    expect(screen.getByText('Guide')).toBeTruthy();
  });

  test("so is one behind a site's sign-in, whose ticket works once, and the last person's sign-in does not count", async () => {
    const tickets = [{ cookie: 'signed in', redirect: LINK }];
    web.cookie = 'signed in';
    await openLink({
      [LINK]: (cookie) => (cookie ? pdf : { redirect: 'https://id.example/' }),
      'https://id.example/': page('Sign in'),
      'https://id.example/check': { redirect: 'https://guide.example/ticket' },
      'https://guide.example/ticket': () => tickets.pop() ?? page('Spent'),
    });
    await screen.findByText('Sign in');
    act(() => views()[0].submit('https://id.example/check'));
    await expectChartShown();
  });

  test("a page is opened at its anchor, and the app's own look at it is cut short", async () => {
    await openLink({ [LINK]: page('Guide'), 'https://guide.example/gates': page('Gates') });
    await screen.findByText('Guide');
    const navigate = jest.spyOn(views()[0], 'navigate');
    tap('https://guide.example/gates#north');
    await screen.findByText('Gates');
    expect(navigate.mock.calls.flat()).toEqual(Array(2).fill('https://guide.example/gates#north'));
    expect(web.appRequests.map(({ signal }) => signal!.aborted)).toEqual([true, true]);
  });

  test("a site's refusal is shown in its own words", async () => {
    await openLink({ [LINK]: { ...page('No such chart'), status: 404 } });
    expect(await screen.findByText('No such chart')).toBeTruthy();
  });

  test.each([
    ['a workbook', { headers: { 'Content-Type': 'application/vnd.ms-excel' }, body: 'PK' }],
    [
      'a page to be saved',
      { headers: { 'Content-Type': 'text/html', 'Content-Disposition': 'attachment' }, body: '<p>' },
    ],
    ['a PDF over 20 MB', { ...pdf, body: Buffer.concat([chart, Buffer.alloc(20 * MEGABYTE)]) }],
    ['a redirect to plain HTTP', { redirect: 'http://guide.example/' }],
  ])('%s goes to the browser, but only if the person chooses', async (_what, reply) => {
    jest.mocked(openURL).mockClear();
    await openLink({ [LINK]: reply, 'http://guide.example/': pdf });
    await screen.findByText('This link cannot be shown here');
    expect(openURL).not.toHaveBeenCalled();
    await press('Open in the browser');
    expect(openURL).toHaveBeenCalledWith(LINK);
  });

  test('sign-out removes the copy of a PDF', async () => {
    await openLink({ [LINK]: pdf });
    await expectChartShown();
    expect(disk.size).toBe(1);
    await act(signOut);
    expect(disk.size).toBe(0);
  });
}

describe(Platform.OS, Platform.select({ ios: iosTests, default: androidTests }));
