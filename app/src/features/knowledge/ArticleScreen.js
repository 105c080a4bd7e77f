import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, EmptyState, List, Screen, Text } from '../../controls';
import { formatDate } from '../../locales/format';
import { selectRecord } from '../../store/records';
import { makeStyles } from '../../theme';
import { ArticleBlock } from './ArticleBlock';
import { parseArticle } from './parseArticle';

const keyOf = block => block.key;
const typeOf = block => block.type;
const renderBlock = ({ item }) => <ArticleBlock block={item} />;

export const ArticleScreen = ({ route }) => {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const article = useSelector(state =>
    selectRecord(state, 'articles', route.params.articleId),
  );
  const blocks = useMemo(
    () => (article ? parseArticle(article) : []),
    [article],
  );

  const heading = article && (
    <Column gap="xs">
      <Text role="heading" aria-level={2} variant="hero">
        {article.title}
      </Text>
      <Text variant="secondary" color="muted">
        {t('updated', { date: formatDate(article.updatedAt) })}
      </Text>
    </Column>
  );

  return (
    <Screen title={article?.category || t('title')} scroll={false}>
      {article ? (
        <View style={styles.paper}>
          <List
            data={blocks}
            header={heading}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={renderBlock}
          />
        </View>
      ) : (
        <EmptyState icon="book-remove-outline" title={t('withdrawn')} />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  paper: { flex: 1, backgroundColor: colors.card },
}));
