import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARTER_VEHICLE_CHECK } from '#domain/forms/starterTemplates';
import { choose } from './support/forms.js';
import { aVehicle, setUp } from './support/index.js';
import { takePhoto } from './support/media.js';

const [ODOMETER, TYRES, ...OTHER_ITEMS] = STARTER_VEHICLE_CHECK.fields.map(
  field => field.label,
);

async function withCheckBegun(t) {
  const scene = await setUp(t);
  const van = aVehicle({ lastOdometer: 42000 });
  await scene.office.put('vehicles', [van]);
  await scene.office.patch('engineers', scene.engineer.id, {
    vehicleIds: [van.id],
  });
  const phone = await scene.openPhone();
  await phone.tap('Vehicle checks');
  await phone.tap('Start check');
  for (const item of OTHER_ITEMS) await choose(phone, item, 'Pass');
  return { ...scene, phone, van };
}

test('acceptance check 11: a reading of 41,900 fails on a vehicle last read at 42,000', async t => {
  const { phone, office } = await withCheckBegun(t);
  await choose(phone, TYRES, 'Pass');
  await phone.field(ODOMETER).fill('41,900');
  await phone.tap('Submit');

  await phone.see('The odometer cannot be below the last reading of 42,000');
  assert.deepEqual(await office.list('submissions'), []);
});

test('a fail made offline needs a note and a photo, and is flagged to the office', async t => {
  const { phone, office, officeSees, van } = await withCheckBegun(t);
  await phone.goOffline();
  await phone.field(ODOMETER).fill('42150');
  await choose(phone, TYRES, 'Fail');
  await phone.tap('Submit');
  await phone.see('2 answers need attention');

  await phone
    .field(`${TYRES}: what is wrong`)
    .fill('Nail in the nearside rear');
  await takePhoto(phone);
  await phone.tap('Submit');
  await phone.see('Last reading: 42,150 miles');
  await phone.see('Failed');

  await phone.goOnline();
  const check = await officeSees('submissions', form =>
    form.flags.includes('failed_check'),
  );
  assert.equal(check.values['tyres.note'], 'Nail in the nearside rear');
  assert.equal((await office.get('vehicles', van.id)).lastOdometer, 42150);
  await officeSees('media', item => item.id === check.mediaIds[0]);
});
