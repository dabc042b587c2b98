import type { Language } from '@hk-life-q/rules';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

type Page = {
  language: Language;
  title: string;
  text: string;
  links: { label: string; href: string }[];
};

// System colours follow light and dark with no theme of their own.
const STYLE = `:root{color-scheme:light dark}
body{font:1.0625rem/1.6 system-ui,sans-serif;max-width:24rem;margin:15vh auto;padding:0 1.25rem}
a{display:block;margin-top:.75rem;padding:.75rem;border:1px solid;border-radius:.5rem;color:inherit;font-weight:600;text-align:center;text-decoration:none}
a:first-of-type{background:CanvasText;color:Canvas}`;

/** One of the few pages that stand outside the app. */
export function sendPage(
  reply: FastifyReply,
  { language, title, text, links }: Page,
): FastifyReply {
  const anchors = links.map(
    ({ label, href }) =>
      `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`,
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${anchors.join('')}</main>
</html>`);
}
