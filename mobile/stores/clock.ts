// The time that the app goes by: the phone's, corrected by what the server last said.
import { MINUTE_MS, jstDate } from '@crewsched/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from './preferences';

/** A reply's Date header is as late as the reply, so a smaller difference says nothing about the phone. */
const SKEW_TOLERANCE_MS = MINUTE_MS;

const LARGE_SKEW_MS = 5 * MINUTE_MS;

/** Whether a clock that is this far out could make somebody late. */
export const isLargeSkew = (ms: number) => Math.abs(ms) > LARGE_SKEW_MS;

interface Clock {
  now: number;
  /** Stands in for the stored correction while that cannot be trusted. */
  guessedSkewMs: number | null;
}

export const useClock = create<Clock>(() => ({ now: Date.now(), guessedSkewMs: null }));

const isInDoubt = ({ guessedSkewMs } = useClock.getState()) => guessedSkewMs !== null;

const storedSkewMs = () => usePreferences.getState().clockSkewMs;

const skewInUseMs = () => useClock.getState().guessedSkewMs ?? storedSkewMs();

export const trueNow = () => Date.now() + skewInUseMs();

/** Nobody can set the steady clock, but it starts again at each launch, and may stop while the phone sleeps. */
const leadOverSteadyClock = (epochMs: number) => epochMs - Math.round(performance.now());

const lastLook = { phoneLeadMs: leadOverSteadyClock(Date.now()), serverLeadMs: -Infinity, mayHaveSleptSince: true };

/**
 * The phone's clock is either right by now, or as wrong as it was. Of the times that are not known to have passed, the
 * earliest is the safest: by it, no duty that is still ahead looks over.
 */
function guessSkew() {
  const leastMs = lastLook.serverLeadMs - leadOverSteadyClock(Date.now());
  const possible = [0, storedSkewMs(), skewInUseMs()].filter((skewMs) => skewMs >= leastMs - LARGE_SKEW_MS);
  useClock.setState({ guessedSkewMs: possible.length ? Math.min(...possible) : leastMs });
}

function trustSkew(skewMs: number) {
  const differs = (ms: number) => Math.abs(ms) > SKEW_TOLERANCE_MS;
  if (differs(skewMs - storedSkewMs())) usePreferences.setState({ clockSkewMs: differs(skewMs) ? skewMs : 0 });
  useClock.setState({ guessedSkewMs: null });
}

function allowForJump(jumpMs: number) {
  const steadySkewMs = skewInUseMs() - jumpMs;
  if (lastLook.mayHaveSleptSince) {
    // Sleep looks just like a clock put forward. Only a clock that was right is given the benefit of that.
    if (jumpMs < 0 || isInDoubt() || isLargeSkew(storedSkewMs())) guessSkew();
  } else if (isInDoubt() || isLargeSkew(steadySkewMs)) useClock.setState({ guessedSkewMs: steadySkewMs });
  else trustSkew(steadySkewMs);
}

export function tickClock() {
  const phoneLeadMs = leadOverSteadyClock(Date.now());
  const jumpMs = phoneLeadMs - lastLook.phoneLeadMs;
  if (isLargeSkew(jumpMs)) allowForJump(jumpMs);
  lastLook.phoneLeadMs = phoneLeadMs;
  lastLook.mayHaveSleptSince = AppState.currentState !== 'active';
  useClock.setState({ now: trueNow() });
}

/** The phone's clock may have been set while the app was closed. `lastKnownNow` is a time that has surely come. */
export function resumeClock(lastKnownNow = 0) {
  if (lastLook.serverLeadMs === -Infinity) {
    lastLook.serverLeadMs = leadOverSteadyClock(lastKnownNow);
    if (isLargeSkew(storedSkewMs()) || trueNow() < lastKnownNow - LARGE_SKEW_MS) guessSkew();
  }
  tickClock();
}

export function noteServerTime(serverNow: number) {
  if (Number.isNaN(serverNow)) return;
  const skewBeforeMs = skewInUseMs();
  lastLook.serverLeadMs = leadOverSteadyClock(serverNow);
  lastLook.phoneLeadMs = leadOverSteadyClock(Date.now());
  trustSkew(serverNow - Date.now());
  if (skewInUseMs() !== skewBeforeMs || isLargeSkew(trueNow() - useClock.getState().now)) tickClock();
}

/** Moves the clock on at each minute, and then calls the listener. Returns the way to stop. */
export function onEachMinute(listener: () => void): () => void {
  const waitForMinute = () => setTimeout(tick, MINUTE_MS - (trueNow() % MINUTE_MS));
  let timer = waitForMinute();
  function tick() {
    tickClock();
    timer = waitForMinute();
    listener();
  }
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') lastLook.mayHaveSleptSince = true;
  });
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Calls the listener when a doubt begins. Returns the way to stop. */
export const onClockDoubt = (listener: () => void) =>
  useClock.subscribe((clock, before) => isInDoubt(clock) && !isInDoubt(before) && listener());

/** True while the time is only a guess. The server's next reply ends that. */
export const useIsClockInDoubt = (): boolean => useClock(isInDoubt);

/** Moves on each minute. */
export const useNow = () => useClock(({ now }) => now);

export const useToday = () => useClock(({ now }) => jstDate(now));
