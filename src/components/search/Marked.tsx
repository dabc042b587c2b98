import { Fragment } from 'react';
import { Text } from 'react-native';

import { useColors } from '@/lib/theme/theme';

type MarkedProps = {
  text: string;
  marks: readonly { start: number; end: number }[];
};

/** Goes inside a `Text`, whose size it takes. */
export function Marked({ text, marks }: MarkedProps) {
  const colors = useColors();
  const look = {
    color: colors.foreground,
    backgroundColor: colors['amber-disc'],
    fontWeight: '600',
  } as const;
  return (
    <>
      {marks.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(marks[index - 1]?.end ?? 0, start)}
          <Text style={look}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(marks[marks.length - 1]?.end ?? 0)}
    </>
  );
}
