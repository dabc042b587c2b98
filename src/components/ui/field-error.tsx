import { useState } from 'react';

import { useSpokenOnIos } from '@/hooks/ui/use-spoken-on-ios';

import { Text } from './text';

type FaultProps = {
  message: string;
  /** The field's name, for screen readers. */
  label?: string;
};

/** Spoken as it appears, and not again as typing changes a figure in it. */
function Fault({ message, label }: FaultProps) {
  const spoken = label ? `${label}: ${message}` : message;
  const [first] = useState(spoken);
  useSpokenOnIos(first);
  return (
    <Text
      {...(spoken === first && {
        role: 'alert',
        'aria-live': 'polite',
        'aria-label': label && spoken,
      })}
      className="text-xs font-medium text-red"
    >
      {message}
    </Text>
  );
}

type FieldErrorProps = Partial<FaultProps>;

/** What is wrong with the field above it, if anything. */
export function FieldError({ message, label }: FieldErrorProps) {
  return message ? (
    <Fault key={message.replace(/\d/g, '')} message={message} label={label} />
  ) : null;
}
