import { answerField, openForm } from '../../src/store/forms/thunks';

export const fill = async (phone, form, values) => {
  for (const [key, value] of Object.entries(values)) {
    await phone.dispatch(answerField(form, key, value));
  }
};

/** Opens a form as its screen does, and enters `values`. */
export const begin = async (phone, target, values = {}) => {
  const form = await phone.dispatch(openForm(target));
  await fill(phone, form, values);
  return form;
};
