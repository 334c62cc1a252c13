import { MINUTE_MS, jstDate } from '@crewsched/core';
import { create } from 'zustand';
import { usePreferences } from './preferences';

/** A reply's Date header is as late as the reply, so a smaller difference says nothing about the phone. */
const SKEW_TOLERANCE_MS = MINUTE_MS;

export const trueNow = () => Date.now() + usePreferences.getState().clockSkewMs;

export const useClock = create(() => ({ now: trueNow() }));

export const tickClock = () => useClock.setState({ now: trueNow() });

/** Moves the clock on at each minute, and then calls the listener. Returns the way to stop. */
export function onEachMinute(listener: () => void): () => void {
  const waitForMinute = () => setTimeout(tick, MINUTE_MS - (trueNow() % MINUTE_MS));
  let timer = waitForMinute();
  function tick() {
    timer = waitForMinute();
    tickClock();
    listener();
  }
  return () => clearTimeout(timer);
}

export function noteServerTime(serverNow: number) {
  const differs = (ms: number) => Math.abs(ms) > SKEW_TOLERANCE_MS;
  if (!differs(serverNow - trueNow())) return;
  const skewMs = serverNow - Date.now();
  usePreferences.setState({ clockSkewMs: differs(skewMs) ? skewMs : 0 });
  tickClock();
}

/** Moves on each minute. */
export const useNow = () => useClock(({ now }) => now);

export const useToday = () => useClock(({ now }) => jstDate(now));
