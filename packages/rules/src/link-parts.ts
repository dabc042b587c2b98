// ASCII only: Chinese runs on from a link with no space, and a look-alike letter ends it.
const LINK = /https?:\/\/[\w\-.~:/?#@!$&*+,;=%()]+/gi;
const HOST = /^https?:\/\/(?:[^/?#]*@)?([a-z\d.-]+)(?::\d+)?(?=[/?#]|$)/i;
const SENTENCE_MARKS = '.,;:!?';

/** A run of text. It is a link if it has a host, which is where it really leads. */
export type LinkPart = { text: string; host?: string };

function withoutClosingMarks(link: string): string {
  const marks = link.includes('(') ? SENTENCE_MARKS : `${SENTENCE_MARKS})`;
  let end = link.length;
  while (marks.includes(link.charAt(end - 1))) {
    end -= 1;
  }
  return link.slice(0, end);
}

/** Splits plain text round its http and https links, losing nothing. */
export function splitAtLinks(text: string): LinkPart[] {
  const parts: LinkPart[] = [];
  let taken = 0;
  for (const match of text.matchAll(LINK)) {
    const link = withoutClosingMarks(match[0]);
    const host = HOST.exec(link)?.[1]?.toLowerCase();
    if (host) {
      parts.push(
        { text: text.slice(taken, match.index) },
        { text: link, host },
      );
      taken = match.index + link.length;
    }
  }
  return [...parts, { text: text.slice(taken) }].filter(part => part.text);
}

/** Whether the whole of `address` is an http or https address. */
export function isWebLink(address: string): boolean {
  return HOST.test(address) && !/\s/.test(address);
}
