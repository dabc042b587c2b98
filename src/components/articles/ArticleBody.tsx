import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import type { ReactElement, ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { openWebLink } from '@/device/links';
import { useColors, type Theme } from '@/lib/theme/theme';

// Raw HTML is off by default. Without the plugin, `**注意：**按金` would show its asterisks.
const parser = new MarkdownIt().use(cjkFriendly);

function heading(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View
      key={node.key}
      accessible
      role="heading"
      aria-level={3}
      className="pb-1 pt-4"
    >
      {children}
    </View>
  );
}

const rules: RenderRules = {
  heading1: heading,
  heading2: heading,
  heading3: heading,
  heading4: heading,
  heading5: heading,
  heading6: heading,
  link: (node, children) => (
    <Text
      key={node.key}
      role="link"
      onPress={() => openWebLink(node.attributes.href)}
    >
      {children}
    </Text>
  ),
  // Loading it would tell another site who reads what, so its description stands in.
  image: (node, _children, _parents, styles) => (
    <Text key={node.key} style={styles.body}>
      {node.attributes.alt}
    </Text>
  ),
};

function stylesFor(colors: Theme['colors']): Record<string, TextStyle> {
  const title = { fontSize: 18, lineHeight: 28, fontWeight: '600' } as const;
  const subtitle = { fontSize: 16, fontWeight: '600' } as const;
  const inset = { backgroundColor: colors.muted, borderColor: colors.border };
  const ruled = { borderColor: colors.border };
  return {
    body: { color: colors.foreground, fontSize: 16, lineHeight: 26 },
    heading1: title,
    heading2: title,
    heading3: subtitle,
    heading4: subtitle,
    heading5: subtitle,
    heading6: subtitle,
    paragraph: { marginTop: 6, marginBottom: 6 },
    list_item: { marginVertical: 3 },
    link: { color: colors.accent },
    hr: { backgroundColor: colors.border, marginVertical: 12 },
    blockquote: {
      ...inset,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    code_inline: { ...inset, padding: 0 },
    code_block: inset,
    fence: inset,
    table: ruled,
    tr: ruled,
    th: { fontWeight: '600' },
    blocklink: ruled,
  };
}

type ArticleBodyProps = { markdown: string };

export function ArticleBody({ markdown }: ArticleBodyProps) {
  const colors = useColors();
  return (
    <Markdown markdownit={parser} rules={rules} style={stylesFor(colors)}>
      {markdown}
    </Markdown>
  );
}
