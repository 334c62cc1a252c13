// What the stand-ins share: a native call takes a turn of the event loop, and can be made to fail.
const nextTurn = () => new Promise((resolve) => require('node:timers').setImmediate(resolve));

export const nativeCalls = {
  log: [] as string[],
  underWay: 0,
  /** Once this many more have been made, each fails, as if the app had been killed. */
  left: Infinity,
};

export const nativeCall =
  (name: string, act: (...values: any[]) => unknown) =>
  async (...values: any[]): Promise<any> => {
    nativeCalls.log.push(name);
    nativeCalls.underWay += 1;
    await nextTurn();
    nativeCalls.underWay -= 1;
    if (nativeCalls.left-- <= 0) throw new Error('The phone died');
    return act(...values);
  };

/** Resolves once the app has stopped calling. */
export async function nativeCallsDone() {
  for (let quietTurns = 0; quietTurns < 5;) {
    const made = nativeCalls.log.length;
    await nextTurn();
    quietTurns = nativeCalls.underWay || made !== nativeCalls.log.length ? 0 : quietTurns + 1;
  }
}
