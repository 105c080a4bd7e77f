import { createSelector } from '@reduxjs/toolkit';
import { selectDrafts } from '../drafts';
import { stable } from '../memo';
import {
  selectLatestTemplates,
  selectRecord,
  selectRecordsBy,
} from '../records';
import { FORM_DRAFT } from './selectors';

export const selectCheckTemplates = createSelector(
  [selectLatestTemplates],
  templates =>
    [...templates.values()].filter(({ kind }) => kind === 'vehicle_check'),
);

/** A vehicle's checks, oldest first. */
export const selectVehicleChecks = (state, vehicleId) =>
  selectRecordsBy(state, 'submissions', 'vehicleId', vehicleId);

/** The office's reading, or a higher one from a check that it has yet to get. */
export const selectLastOdometer = (state, vehicleId) =>
  Math.max(
    selectRecord(state, 'vehicles', vehicleId)?.lastOdometer ?? 0,
    ...selectVehicleChecks(state, vehicleId)
      .filter(check => check.state !== 'synced')
      .map(check => check.values.odometer),
  );

/** Checks that were begun on a vehicle which has since been taken away. */
export const selectStrandedChecks = state =>
  stable(
    'strandedChecks',
    selectDrafts(state, FORM_DRAFT).filter(
      ({ vehicleId }) =>
        vehicleId && !selectRecord(state, 'vehicles', vehicleId),
    ),
  );
