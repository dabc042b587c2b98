import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../refusal';

// An address gets far more than an account: a mobile network puts many phones behind one.
const ALLOWANCES = {
  writesByAccount: { points: 240, duration: 60 },
  writesByAddress: { points: 6_000, duration: 60 },
  socketEventsByAccount: { points: 600, duration: 60 },
  signInsByAddress: { points: 600, duration: 600 },
};

export type Throttle = (
  allowance: keyof typeof ALLOWANCES,
  key: string,
) => Promise<void>;

export function createThrottle(enabled: boolean): Throttle {
  const limiters = new Map(
    Object.entries(ALLOWANCES).map(([name, allowance]) => [
      name,
      new RateLimiterMemory(allowance),
    ]),
  );
  return async (allowance, key) => {
    if (enabled) {
      await limiters
        .get(allowance)
        ?.consume(key)
        .catch(({ msBeforeNext }: RateLimiterRes) => {
          throw new Refusal(429, 'too_fast', {
            seconds: Math.ceil(msBeforeNext / 1000),
          });
        });
    }
  };
}
