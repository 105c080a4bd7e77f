import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, IconDisc, Row, Text } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { useThreadTitle } from './useThreadTitle';

export const ThreadCard = ({ thread: { id, last, unread } }) => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const title = useThreadTitle(id);
  const hasUnread = unread.length > 0;

  return (
    <Card
      tone={hasUnread ? 'info' : undefined}
      onPress={() => navigation.navigate('Thread', { threadId: id })}
    >
      <Row gap="md">
        <IconDisc
          name={
            last.ticketId ? 'clipboard-text-outline' : 'office-building-outline'
          }
          size={40}
          filled={hasUnread}
        />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="secondary"
            color={hasUnread ? 'text' : 'muted'}
            numberOfLines={3}
          >
            {last.body}
          </Text>
          <Row spread wrap>
            <Text variant="caption" color="muted">
              {formatDateTime(last.sentAt)}
            </Text>
            {hasUnread && (
              <Badge
                tone="info"
                label={t('unread', { count: unread.length })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};
