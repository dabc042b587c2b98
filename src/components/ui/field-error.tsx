import { useSpokenOnIos } from '@/hooks/ui/use-spoken-on-ios';

import { Text } from './text';

type FieldErrorProps = { message: string | undefined };

/** What is wrong with the field above it, if anything. */
export function FieldError({ message }: FieldErrorProps) {
  useSpokenOnIos(message);
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      className="text-xs font-medium text-red"
    >
      {message}
    </Text>
  ) : null;
}
