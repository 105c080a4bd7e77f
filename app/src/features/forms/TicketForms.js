import { lockOf } from '@fieldjob/domain/forms/filling';
import { visitOf } from '@fieldjob/domain/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, ButtonRow, Card, MenuSheet, Rows, Text } from '../../controls';
import { selectTicketForms } from '../../store/forms/ticketForms';
import { DraftRow, FormRow, SubmissionRow } from './FormRow';

/** A ticket's required forms, every attempt at them, and the way to start others. */
export const TicketForms = ({ ticket }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { groups, others, canStart } = useSelector(state =>
    selectTicketForms(state, ticket),
  );
  const reassessable = groups.filter(group => group.canReassess);
  const lock = lockOf(ticket);

  const start = ({ id }) =>
    navigation.navigate('Form', { templateId: id, ticketId: ticket.id });
  const earlierVisit = form =>
    visitOf(form) !== visitOf(ticket) && t('visit', { visit: visitOf(form) });

  const rowsOf = ({ template, attempts, drafts, isDue }) => [
    ...attempts.map(form => (
      <SubmissionRow
        key={form.id}
        submission={form}
        detail={earlierVisit(form)}
      />
    )),
    ...drafts.map(draft => (
      <DraftRow key={draft.id} draft={draft} detail={earlierVisit(draft)} />
    )),
    isDue && (
      <FormRow
        key={template.id}
        name={template.name}
        state="due"
        details={[t('required')]}
        onPress={canStart ? () => start(template) : undefined}
      />
    ),
  ];

  return (
    <Card title={t('title')}>
      {lock && (
        <Text variant="secondary" color="muted">
          {t(`lock.${lock}`)}
        </Text>
      )}
      <Rows>{groups.flatMap(rowsOf)}</Rows>
      {reassessable.length + others.length > 0 && (
        <ButtonRow>
          {reassessable.map(({ template }) => (
            <Button
              key={template.id}
              variant="outlined"
              icon="shield-refresh"
              title={t(
                reassessable.length > 1
                  ? 'risk:reassessNamed'
                  : 'risk:reassess',
                { name: template.name },
              )}
              onPress={() => start(template)}
            />
          ))}
          {others.length > 0 && (
            <Button
              variant="outlined"
              icon="plus"
              title={t('addForm')}
              onPress={() => setIsChoosing(true)}
            />
          )}
        </ButtonRow>
      )}
      <MenuSheet
        visible={isChoosing}
        title={t('addForm')}
        items={others.map(template => ({
          key: template.id,
          label: template.name,
          icon: 'file-document-outline',
          onPress: () => start(template),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
};
