import type { ErrorEvent, StackFrame } from '@sentry/react-native';

function withoutQuery(address: string | undefined): string | undefined {
  return address?.replace(/[?#].*/, '');
}

function scrubFrame(frame: StackFrame): StackFrame {
  return {
    filename: withoutQuery(frame.filename),
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
    platform: frame.platform,
  };
}

/**
 * Lists what a report may hold, so that nothing a library adds later slips out.
 * An error's message is left out because it can quote what somebody typed.
 */
export function scrubCrash(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(
        ({ type, mechanism, stacktrace }) => ({
          type,
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
          stacktrace: { frames: stacktrace?.frames?.map(scrubFrame) },
        }),
      ),
    },
  };
}
