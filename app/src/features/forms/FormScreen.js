import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectFormLock, selectTemplateOf } from '../../store/forms/selectors';
import { openForm } from '../../store/forms/thunks';
import { FormFiller } from './fill/FormFiller';
import { MissingForm } from './MissingForm';
import { LockedDraft } from './read/LockedDraft';

/** Takes `{templateId, ticketId?, vehicleId?}`, or the `{draftId}` of one draft. */
export const FormScreen = ({ route }) => {
  const dispatch = useDispatch();
  const [form] = useState(() => dispatch(openForm(route.params)));
  const template = useSelector(state => form && selectTemplateOf(state, form));
  const lock = useSelector(state => form && selectFormLock(state, form));

  if (!template) return <MissingForm />;
  return lock ? (
    <LockedDraft form={form} template={template} lock={lock} />
  ) : (
    <FormFiller form={form} template={template} />
  );
};
