import { sectionsOf } from '@fieldjob/domain/forms/filling';
import { dependencyChain } from '@fieldjob/domain/forms/hazards';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import {
  selectFilling,
  selectHazardOffers,
} from '../../../store/forms/filling';
import { isTextLarge } from '../../../theme';
import { HazardOffers } from '../../risk/HazardOffers';
import { FormPage } from '../FormPage';
import { useDeleteDraft } from '../useDeleteDraft';
import { useSubmit } from '../useSubmit';
import { FieldCard } from './FieldCard';
import { FormFooter } from './FormFooter';
import { FormNotices } from './FormNotices';
import { FormProgress, SectionProgress } from './Progress';

const SECTION_ROW = { type: 'section', minHeight: 44 };
const OFFERS_ROW = { id: 'offers', type: 'offers', minHeight: 240 };
const MIN_FIELD_HEIGHT = 122;
const PROGRESS_AND_FOOTER_HEIGHT = 140;

const fieldRowId = key => `field/${key}`;

// A vehicle check makes some of its fields afresh with each answer.
const areAlike = (shown, latest) =>
  shown.length === latest.length &&
  shown.every((field, at) => shallowEqual(field, latest[at]));

// Earlier hazards are offered just before the question that leads to this visit's.
const offersKeyOf = template =>
  dependencyChain(
    template,
    template.fields.find(field => field.hazards).key,
  ).at(-1).key;

const rowsOf = (fields, offersKey) =>
  sectionsOf(fields).flatMap(({ title, fields: own }, index) => [
    ...(title ? [{ ...SECTION_ROW, id: `section/${index}`, index }] : []),
    ...own.flatMap(field => [
      ...(field.key === offersKey ? [OFFERS_ROW] : []),
      {
        id: fieldRowId(field.key),
        type: field.type,
        minHeight: MIN_FIELD_HEIGHT,
        field,
      },
    ]),
  ]);

export const FormFiller = ({ form, template }) => {
  const store = useStore();
  const navigation = useNavigation();
  const page = useRef(null);
  // Only what was wrong at the last try is marked, never a question that has just appeared.
  const [marked, setMarked] = useState(() => new Set());
  const fields = useSelector(
    state => selectFilling(state, form).fields,
    areAlike,
  );
  const offersKey = useSelector(
    state =>
      selectHazardOffers(state, form).length > 0 && offersKeyOf(template),
  );
  const rows = useMemo(() => rowsOf(fields, offersKey), [fields, offersKey]);
  const deletion = useDeleteDraft(form);
  const { submit, close } = useSubmit(form, template);
  const isAssessment = template.kind === 'risk_assessment';

  const problemKeys = () =>
    selectFilling(store.getState(), form).problems.map(({ field }) => field);
  const showProblem = () => {
    const keys = problemKeys();
    setMarked(new Set(keys));
    page.current.scrollToRow(fieldRowId(keys[0]));
  };
  const finish = () => {
    Keyboard.dismiss();
    if (problemKeys().length > 0) showProblem();
    else if (isAssessment) navigation.navigate('FormReview', { form });
    else submit();
  };

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'section') {
        return <SectionProgress form={form} index={item.index} />;
      }
      return item.type === 'offers' ? (
        <HazardOffers form={form} template={template} />
      ) : (
        // The key stops a recycled row from passing on its focus or half-typed text.
        <FieldCard
          key={item.id}
          form={form}
          template={template}
          field={item.field}
          showsProblem={marked.has(item.field.key)}
        />
      );
    },
    [form, template, marked],
  );
  const progress = <FormProgress form={form} isAssessment={isAssessment} />;

  return (
    <>
      <FormPage
        ref={page}
        form={form}
        template={template}
        rows={rows}
        renderItem={renderItem}
        minHeightAround={PROGRESS_AND_FOOTER_HEIGHT}
        actions={deletion.actions}
        toolbar={!isTextLarge() && progress}
        footer={
          <FormFooter
            form={form}
            isAssessment={isAssessment}
            marked={marked}
            onShowProblem={showProblem}
            onFinish={finish}
            onStopped={close}
          />
        }
      >
        {isTextLarge() && progress}
        <FormNotices form={form} isAssessment={isAssessment} />
      </FormPage>
      {deletion.sheet}
    </>
  );
};
