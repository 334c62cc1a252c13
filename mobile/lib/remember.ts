/** Keeps the last result for each key, and returns it for as long as the inputs are the same objects. */
export function remember<Inputs extends unknown[], Result>(compute: (...inputs: Inputs) => Result) {
  const results = new Map<string, { inputs: Inputs; result: Result }>();
  return (key: string, ...inputs: Inputs): Result => {
    let last = results.get(key);
    if (!last || last.inputs.some((input, index) => input !== inputs[index])) {
      last = { inputs, result: compute(...inputs) };
      results.set(key, last);
    }
    return last.result;
  };
}
