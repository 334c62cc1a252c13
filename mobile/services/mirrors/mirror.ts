// A mirror is something outside the app that is kept equal to the roster. This decides when it is written, or erased.
import debounce from 'es-toolkit/compat/debounce';
import type { TFunction } from 'i18next';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { currentWording, usePreferences, type MirrorName, type Preferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import type { Session } from '../session/session';
import { heldRoster, onRecentMonthLoaded, onRosterNews, type HeldRoster } from './heldRoster';

export interface MirrorSource extends HeldRoster {
  t: TFunction;
  userId: string;
  /** Aborts when another run is waiting, which makes the rest of this one pointless. */
  overtaken: AbortSignal;
}

interface MirrorTarget<Status> {
  name: MirrorName;
  /** The preferences that it depends on, besides its switch and the language. */
  choices: (keyof Preferences)[];
  askPermission(t: TFunction): Promise<unknown>;
  /** Starts from what the phone really holds, so that it makes up for any run that was cut short. */
  write(source: MirrorSource): Promise<Status>;
  erase(): Promise<unknown>;
}

/** Lets a screen finish drawing, at launch above all, and gathers the parts of one sync. */
const QUIET_MS = 1000;

export function createMirror<Status extends { kind: string }>(target: MirrorTarget<Status>) {
  const { name } = target;
  const status = createStore<Status | { kind: 'failed' } | null>(() => null);
  let latestRun = new AbortController();
  let working = Promise.resolve();

  const isOn = () => usePreferences.getState()[name];
  const isFilled = () => usePreferences.getState().filledMirrors.includes(name);

  function noteFilled(filled: boolean) {
    if (filled === isFilled()) return;
    const others = usePreferences.getState().filledMirrors.filter((other) => other !== name);
    usePreferences.setState({ filledMirrors: filled ? [...others, name] : others });
  }

  function inTurn(run: (overtaken: AbortSignal) => Promise<void>): Promise<void> {
    latestRun.abort();
    latestRun = new AbortController();
    const { signal } = latestRun;
    working = working
      .then(() => run(signal))
      .catch((error: unknown) => {
        logError(error);
        status.setState({ kind: 'failed' }, true);
      });
    return working;
  }

  const erase = () =>
    inTurn(async () => {
      await target.erase();
      noteFilled(false);
      status.setState(null, true);
    });

  const write = (session: Session) =>
    inTurn(async (overtaken) => {
      const held = !overtaken.aborted && heldRoster(session);
      if (!held) return;
      noteFilled(true);
      status.setState(await target.write({ ...held, t: currentWording(), userId: session.userId, overtaken }), true);
    });

  /** Returns the way to stop. What has been written stays. */
  function follow(session: Session): () => void {
    function refresh() {
      if (isOn()) void write(session);
      else if (isFilled()) void erase();
    }
    const refreshWhenQuiet = debounce(refresh, QUIET_MS);

    function refreshSoon() {
      if (!isOn() && !isFilled()) return;
      refreshWhenQuiet();
      // Timers stop once the app is out of sight.
      if (AppState.currentState === 'background') refreshWhenQuiet.flush();
    }

    function onChoice(chosen: Preferences, before: Preferences) {
      if (chosen[name] && !before[name]) void inTurn(async () => void (await target.askPermission(currentWording())));
      if ([name, ...target.choices].some((choice) => chosen[choice] !== before[choice])) refresh();
    }

    // On return, the person may have altered a permission, the clock or the calendar.
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? refreshSoon() : refreshWhenQuiet.flush(),
    );
    const stops = [
      onRosterNews(session, refreshSoon),
      onRecentMonthLoaded(session, refreshSoon),
      usePreferences.subscribe(onChoice),
      // Somebody who relies on it must not have to open Settings to learn that it has stopped.
      status.subscribe((now, before) => {
        const trouble = (['refused', 'failed'] as const).find((kind) => now?.kind === kind && before?.kind !== kind);
        if (trouble && isOn()) showToast(i18n.t(`${name}.${trouble}`));
      }),
      refreshWhenQuiet.cancel,
    ];
    i18n.on('languageChanged', refreshSoon);
    refreshSoon();

    return () => {
      for (const stop of stops) stop();
      appState.remove();
      i18n.off('languageChanged', refreshSoon);
    };
  }

  return { status, isFilled, follow, erase };
}
