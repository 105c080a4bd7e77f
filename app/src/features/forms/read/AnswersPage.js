import { shownFields } from '@fieldjob/domain/forms/answers';
import { sectionsOf } from '@fieldjob/domain/forms/filling';
import { useCallback, useMemo } from 'react';
import { Card, Rows } from '../../../controls';
import { FormPage } from '../FormPage';
import { Answer } from './Answer';

// A long section is cut into cards, so that a long form can draw a few at a time.
const FIELDS_PER_CARD = 12;
const MIN_CARD_HEIGHT = 34;
const MIN_ANSWER_HEIGHT = 40;

const cardsOf = ({ title, fields }) =>
  Array.from({ length: Math.ceil(fields.length / FIELDS_PER_CARD) }, (_, i) => {
    const own = fields.slice(i * FIELDS_PER_CARD, (i + 1) * FIELDS_PER_CARD);
    return {
      id: own[0].key,
      title: i === 0 && title,
      fields: own,
      minHeight: MIN_CARD_HEIGHT + own.length * MIN_ANSWER_HEIGHT,
    };
  });

/** A draft or a submission, to be read. Other props go to the FormPage. */
export const AnswersPage = ({ form, template, ...page }) => {
  const rows = useMemo(
    () => sectionsOf(shownFields(template, form.values)).flatMap(cardsOf),
    [template, form.values],
  );

  const renderItem = useCallback(
    ({ item }) => (
      <Card title={item.title}>
        <Rows>
          {item.fields.map(field => (
            <Answer
              key={field.key}
              template={template}
              field={field}
              answers={form}
            />
          ))}
        </Rows>
      </Card>
    ),
    [template, form],
  );

  return <FormPage {...{ form, template, rows, renderItem }} {...page} />;
};
