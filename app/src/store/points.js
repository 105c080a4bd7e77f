import { saving } from './save';

/** Adds to a journey's points on disk, at the same cost however long it is. */
export const appendPoints = (journeyId, more) =>
  saving(async ({ replica }) => {
    await replica.commit((tables, points) => points.append(journeyId, more));
    return true;
  });

export const readPoints =
  journeyId =>
  async (dispatch, getState, { account }) =>
    account ? account.replica.readPoints(journeyId) : [];
