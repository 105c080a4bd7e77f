import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { selectJourney } from '../../src/store/journeys/selectors';
import { stopJourney, submitJourney } from '../../src/store/journeys/thunks';
import { setOff } from '../support/driving';
import { withPhone } from '../support/withPhone';

const read = name =>
  JSON.parse(readFileSync(join(process.env.FIELDJOB_CHECK_DATA, 'gps', name)));

const world = withPhone();

test.each(Object.entries(read('expected.json')))(
  '%s gives its distance on the phone and at the office',
  async (name, { meters, within }) => {
    const { phone, server } = world;
    const fixes = read(name);
    const setDate = t => phone.clock.jump(t - phone.clock.now());
    setDate(fixes[0].t);
    const id = await setOff(phone);
    for (const fix of fixes) {
      setDate(fix.t);
      phone.device.location.emitFix(fix);
    }
    await phone.dispatch(stopJourney());
    await phone.settle();
    const { distanceMeters } = phone.select(selectJourney, id);
    expect(Math.abs(distanceMeters - meters)).toBeLessThanOrEqual(within);

    await phone.dispatch(submitJourney(id));
    await phone.settle();
    expect(await server.office.get('journeys', id)).toMatchObject({
      distanceMeters,
    });
  },
);
