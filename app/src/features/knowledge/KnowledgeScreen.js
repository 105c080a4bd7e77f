import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Card,
  EmptyState,
  FilterChips,
  List,
  ListRow,
  Screen,
  SearchBar,
} from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import {
  searchArticles,
  selectArticles,
  selectCategories,
} from '../../store/library/selectors';

const EVERY_CATEGORY = -1;

export const KnowledgeScreen = ({ navigation }) => {
  const { t } = useTranslation('knowledge');
  const refresh = useRefresh();
  const articles = useSelector(selectArticles);
  const categories = useSelector(selectCategories);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(EVERY_CATEGORY);

  const inCategory =
    categories.find(({ name }) => name === category)?.items ?? articles;
  const found = useMemo(
    () => searchArticles(inCategory, query),
    [inCategory, query],
  );
  const emptiness = articles.length > 0 ? 'noMatch' : 'empty';
  const options = [
    { value: EVERY_CATEGORY, label: t('all'), count: articles.length },
    ...categories.map(({ name, items }) => ({
      value: name,
      label: name || t('uncategorised'),
      count: items.length,
    })),
  ];

  const renderArticle = ({ item }) => (
    <Card
      onPress={() => navigation.navigate('Article', { articleId: item.id })}
    >
      <ListRow
        chevron
        icon="book-open-page-variant-outline"
        title={item.title}
        subtitle={item.category}
      />
    </Card>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={
        articles.length > 0 && (
          <>
            <SearchBar
              label={t('search')}
              value={query}
              onChangeText={setQuery}
            />
            <FilterChips
              label={t('categories')}
              options={options}
              value={category}
              onChange={setCategory}
            />
          </>
        )
      }
    >
      <List
        data={found}
        renderItem={renderArticle}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="book-search-outline"
            title={t(`${emptiness}.title`)}
            message={t(`${emptiness}.message`)}
          />
        }
      />
    </Screen>
  );
};
