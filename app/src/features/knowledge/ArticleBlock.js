import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  AstRenderer,
  removeTextStyleProps,
  renderRules,
  styles as libraryStyles,
} from 'react-native-markdown-display';
import { Scroller } from '../../controls';
import { openLink } from '../../device/links';
import { ArticleImage } from './ArticleImage';
import { useArticleStyles } from './useArticleStyles';

const isWebLink = url => /^https?:\/\//i.test(url);

const link = ({ key, attributes: { href } }, children) =>
  isWebLink(href) ? (
    <Text key={key} role="link" onPress={() => openLink(href)}>
      {children}
    </Text>
  ) : (
    <Text key={key}>{children}</Text>
  );

const code = (node, children, parents, styles) => (
  <Scroller key={node.key} horizontal style={styles.codeBox}>
    <Text selectable style={styles.codeLines}>
      {node.content.trimEnd()}
    </Text>
  </Scroller>
);

const RULES = {
  link,
  blocklink: (node, children, parents, styles) => (
    <View key={node.key} style={styles._VIEW_SAFE_blocklink}>
      {children}
    </View>
  ),
  image: ({ key, attributes: { src, alt } }) => (
    <ArticleImage key={key} src={src} alt={alt} isRemote={isWebLink(src)} />
  ),
  // Only a link that opens looks like one.
  text: (node, children, parents, styles, inherited) => {
    const href = parents.find(({ type }) => type === 'link')?.attributes.href;
    return (
      <Text
        key={node.key}
        style={[inherited, isWebLink(href) && styles.webLink]}
      >
        {node.content}
      </Text>
    );
  },
  softbreak: node => <Text key={node.key}> </Text>,
  code_block: code,
  fence: code,
  // The library would give a numbered list bullets when it sits inside a bulleted one.
  list_item: (node, children, [list], styles, inherited) => (
    <View key={node.key} style={styles._VIEW_SAFE_list_item}>
      <Text style={[inherited, styles.marker]}>
        {list.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </Text>
      <View style={styles.itemBody}>{children}</View>
    </View>
  ),
  table: (node, children, parents, styles) => (
    <Scroller
      key={node.key}
      horizontal
      contentContainerStyle={styles.tableRoom}
    >
      <View style={styles._VIEW_SAFE_table}>{children}</View>
    </Scroller>
  ),
};

// The library's own component would build this, and its sheet, for every block.
const rendererOf = weakMapMemoize(ownStyles => {
  const styles = Object.entries({ ...libraryStyles, ...ownStyles }).flatMap(
    ([name, style]) => [
      [name, style],
      [`_VIEW_SAFE_${name}`, removeTextStyleProps(style)],
    ],
  );
  return new AstRenderer(
    { ...renderRules, ...RULES },
    StyleSheet.create(Object.fromEntries(styles)),
  );
});

export const ArticleBlock = memo(({ block }) =>
  rendererOf(useArticleStyles()).render([block]),
);
