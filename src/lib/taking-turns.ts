/** Gives a function that runs its jobs one after another, whether or not they fail. */
export function takingTurns(): <Result>(
  job: () => Promise<Result>,
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
