import { hazardsOf } from '@fieldjob/domain/forms/risk';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLater } from '../../controls';
import { nameHazard, putHazard, removeHazard } from '../../store/forms/thunks';
import { useFilling } from '../forms/fill/useFilling';
import { HazardList } from './HazardList';
import { HazardSheet } from './HazardSheet';
import { NameHazardSheet } from './NameHazardSheet';

export const HazardsInput = ({ form, template, field }) => {
  const dispatch = useDispatch();
  const [openName, setOpenName] = useState(null);
  const [isNaming, setIsNaming] = useState(false);
  const answers = useFilling(form, ({ draft }) => ({
    values: draft.values,
    hazards: draft.hazards,
  }));
  // The list is behind the sheet, so the sheet is drawn first.
  const listed = useLater(answers, answers);
  const opened = hazardsOf(field, answers).find(
    ({ name }) => name === openName,
  );

  const askName = useCallback(() => setIsNaming(true), []);
  const open = useCallback(
    name => {
      setIsNaming(false);
      setOpenName(dispatch(nameHazard(form, field, name)).name);
    },
    [dispatch, form, field],
  );

  return (
    <>
      <HazardList
        template={template}
        field={field}
        answers={listed}
        onOpen={open}
        onOther={askName}
      />
      {isNaming && (
        <NameHazardSheet onName={open} onClose={() => setIsNaming(false)} />
      )}
      {opened && (
        <HazardSheet
          template={template}
          field={field}
          hazard={opened}
          onChange={hazard => dispatch(putHazard(form, hazard))}
          onRemove={() => dispatch(removeHazard(form, opened))}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
};
