import { splitAtLinks } from '@hk-life-q/rules';
import { Text as NativeText } from 'react-native';

import { openUserLink } from '@/lib/ui/open-user-link';

import { Text, type TextProps } from './text';

type UserTextProps = Omit<TextProps, 'children'> & { text: string };

/** What a user wrote, as plain text in which web links can be pressed. */
export function UserText({ text, ...props }: UserTextProps) {
  return (
    <Text selectable {...props}>
      {splitAtLinks(text).map(({ text: part, host }, index) =>
        host ? (
          <NativeText
            key={index}
            role="link"
            // On a coloured bubble the link keeps the text's colour, for contrast.
            className={props.color ? 'underline' : 'text-primary underline'}
            onPress={() => void openUserLink(part, host)}
            {...keyboardPress(() => void openUserLink(part, host))}
          >
            {part}
          </NativeText>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

/** A browser presses a link with Enter only if it has an address of its own. */
function keyboardPress(press: () => void): object {
  return {
    onKeyDown: ({ key }: { key: string }) => key === 'Enter' && press(),
  };
}
