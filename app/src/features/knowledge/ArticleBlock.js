import { memo } from 'react';
import { Platform, ScrollView, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { openLink } from '../../device/links';
import { makeStyles } from '../../theme';
import { ArticleImage } from './ArticleImage';
import { markdown } from './parseArticle';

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
  <ScrollView key={node.key} horizontal style={styles.codeBox}>
    <Text selectable style={styles.codeLines}>
      {node.content.trimEnd()}
    </Text>
  </ScrollView>
);

const RULES = {
  link,
  blocklink: (node, children) => (
    <View key={node.key} style={FULL_WIDTH}>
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
    <ScrollView
      key={node.key}
      horizontal
      contentContainerStyle={styles.tableRoom}
    >
      <View style={styles._VIEW_SAFE_table}>{children}</View>
    </ScrollView>
  ),
};

export const ArticleBlock = memo(({ block }) => (
  <Markdown
    markdownit={markdown}
    rules={RULES}
    style={useStyles()}
    mergeStyle={false}
  >
    {[block]}
  </Markdown>
));

const FULL_WIDTH = { width: '100%' };
const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

const useStyles = makeStyles(
  ({ colors, fonts, radius, spacing, textRoom, tones, type }) => {
    const heading = (style, marginTop) => ({
      ...style,
      flexDirection: 'row',
      marginTop,
    });
    const cell = { flexGrow: 1, width: textRoom(116), padding: spacing.sm };
    return {
      body: { ...type.body, color: colors.text },
      paragraph: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
      textgroup: { maxWidth: '100%' },
      heading1: heading(type.heading, spacing.lg),
      heading2: heading(type.heading, spacing.lg),
      heading3: heading(type.header, spacing.md),
      heading4: heading(type.title, spacing.sm),
      heading5: heading(type.label, spacing.sm),
      heading6: heading(type.label, spacing.sm),
      strong: { fontFamily: fonts.bold },
      link: {},
      webLink: { color: colors.accent, textDecorationLine: 'underline' },
      hr: { height: 1, backgroundColor: colors.border },
      blockquote: {
        gap: spacing.sm,
        padding: spacing.md,
        borderLeftWidth: 3,
        borderColor: colors.accent,
        backgroundColor: tones.info.tint,
      },
      list_item: { flexDirection: 'row', marginVertical: 2 },
      marker: { minWidth: spacing.xl, paddingRight: spacing.xs },
      itemBody: { flex: 1 },
      code_inline: {
        fontFamily: MONOSPACE,
        fontSize: type.secondary.fontSize,
        backgroundColor: colors.input,
      },
      codeBox: { borderRadius: radius.card, backgroundColor: colors.input },
      codeLines: {
        ...type.secondary,
        fontFamily: MONOSPACE,
        padding: spacing.md,
        color: colors.text,
      },
      tableRoom: { flexGrow: 1 },
      table: {
        flexGrow: 1,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
      },
      tr: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderColor: colors.border,
      },
      th: { ...cell, ...type.label, backgroundColor: colors.input },
      td: { ...cell, ...type.secondary },
    };
  },
);
