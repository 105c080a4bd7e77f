import { shallowEqual, useSelector } from 'react-redux';
import { selectFilling } from '../../../store/forms/filling';

/** Each part of the page picks only what it shows, so a keystroke redraws one field. */
export const useFilling = (form, pick) =>
  useSelector(state => pick(selectFilling(state, form)), shallowEqual);
