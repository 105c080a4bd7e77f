import { squash } from '@fieldjob/domain/text';
import { MarkdownIt, parser } from 'react-native-markdown-display';
import { htmlInMarkdown } from './htmlInMarkdown';

// The library's own parser would turn "(c)" into a copyright sign.
const markdown = MarkdownIt({ html: true, linkify: true }).use(
  htmlInMarkdown,
  MarkdownIt(),
);

const wordsOf = node =>
  node.children.length > 0 ? node.children.map(wordsOf).join('') : node.content;

/** An article's top-level blocks, less an opening heading that repeats its title. */
export const parseArticle = ({ title, bodyMarkdown }) =>
  parser(bodyMarkdown, blocks => blocks, markdown).filter(
    (block, index) =>
      !(
        index === 0 &&
        block.type === 'heading1' &&
        squash(wordsOf(block)) === squash(title)
      ),
  );
