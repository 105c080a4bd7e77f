// Articles written for the web mix HTML into their Markdown. Its words, lists,
// links and pictures are kept as Markdown, and nothing of it is ever run.

const LAYOUT_TAGS =
  'a|b|i|u|s|p|em|strong|code|kbd|pre|span|div|center|font|small|sub|sup|ul|ol|li|h[1-6]|table|thead|tbody|tr|td|th|details|summary|figure|figcaption|blockquote|iframe|video|source';

// Any other tag is left as text, since "<serial number>" is a placeholder to read.
const KNOWN_TAG = new RegExp(`</?(?:${LAYOUT_TAGS})(?:\\s[^<>]*)?/?>`, 'gi');

const attribute = (tag, name) =>
  new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`, 'i').exec(tag)?.[1] ?? '';

const REWRITES = [
  [/<(script|style)\b[\s\S]*?(?:<\/\1>|$)|<!--[\s\S]*?(?:-->|$)/gi, ''],
  [/\s+/g, ' '],
  [
    /<img\s[^<>]*>/gi,
    tag =>
      `![${attribute(tag, 'alt')}](${encodeURI(attribute(tag, 'src')).replace(/%25/g, '%')})`,
  ],
  [
    /(<a\s[^<>]*>)([^<]*)<\/a>/gi,
    (all, tag, words) => `[${words}](${attribute(tag, 'href')})`,
  ],
  [/<(b|strong)>([^<]+)<\/\1>/gi, (all, tag, words) => `**${words.trim()}**`],
  [/<h([1-6])(?:\s[^<>]*)?>/gi, (all, level) => `\n\n${'#'.repeat(level)} `],
  [/<li(?:\s[^<>]*)?>/gi, '\n- '],
  [/<\/t[dh]>/gi, ' · '],
  [/<br\s*\/?>/gi, '  \n'],
  [/<hr\s*\/?>/gi, '\n\n---\n\n'],
  [/<\/(?:p|div|ul|ol|tr|h[1-6]|summary)>/gi, '\n\n'],
  [KNOWN_TAG, ''],
  [/^ +/gm, ''],
];

const toMarkdown = html =>
  REWRITES.reduce(
    (text, [pattern, change]) => text.replace(pattern, change),
    html,
  );

/** A markdown-it plugin. `plain` is a parser that leaves HTML as text. */
export const htmlInMarkdown = (parser, plain) =>
  parser.core.ruler.push('html_in_markdown', state => {
    const inlineTokens = token => {
      if (token.type !== 'html_inline') return [token];
      if (/^<br\b/i.test(token.content))
        return [new state.Token('hardbreak', 'br', 0)];
      return plain.parseInline(toMarkdown(token.content).trim(), {})[0]
        .children;
    };
    state.tokens = state.tokens.flatMap(token => {
      if (token.type === 'html_block')
        return plain.parse(toMarkdown(token.content), {});
      if (token.type === 'inline')
        token.children = token.children.flatMap(inlineTokens);
      return [token];
    });
  });
