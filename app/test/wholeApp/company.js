import { randomUUID } from 'node:crypto';
import { storyOf, ticketOf } from '../../../server/src/demo/jobRecords';
import { comingJobs, pastJobs } from '../../../server/src/demo/jobs';
import { paperwork } from '../../../server/src/demo/paperwork';
import { PRIYA, SAM, VAN } from '../../../server/src/demo/people';
import { save } from '../../src/store/save';
import { startPhone } from '../support/startPhone';

export const NEW_VAN = {
  ...VAN,
  id: 'van-13',
  registration: 'YD76 NEW',
  lastOdometer: 0,
};

const ARTICLE = {
  id: 'isolation',
  title: 'Safe isolation',
  category: 'Safety',
  bodyMarkdown: [
    '## Before work',
    '1. **Lock off**, and see the [guide](https://example.com).\n2. Prove `dead`.',
    '> Stop if you cannot.',
    '| Test | Reading |\n| --- | --- |\n| L to N | 0 V |',
    '![Lock](https://example.com/lock.png)',
    '```\nfault 21\n```',
  ].join('\n\n'),
};

const DOCUMENTS = [
  { id: 'policy', title: 'Lone working', mime: 'application/pdf' },
  { id: 'contacts', title: 'Contacts', mime: 'text/plain' },
].map(document => ({ ...document, folder: 'Policies' }));

const sendAs = async (server, engineer, records) => {
  const phone = await startPhone(server, { engineer: null });
  await phone.signIn(engineer, engineer.password);
  const writes = records.map(([collection, record]) => ({
    collection,
    record: { id: randomUUID(), ...record },
  }));
  await phone.dispatch(save({ writes }));
  await phone.settle();
  phone.kill();
};

/** The demo company's jobs and paperwork, with a small library and a message. */
export const seedCompany = async server => {
  const { office } = server;
  const jobs = [...pastJobs(), ...comingJobs()];
  const tickets = jobs.map((job, index) => ticketOf(job, `NF-${1001 + index}`));
  const storiesOf = engineer =>
    jobs.flatMap((job, index) =>
      (job.engineer ?? SAM) === engineer ? storyOf(job, tickets[index].id) : [],
    );

  await office.put('vehicles', [VAN, NEW_VAN]);
  await office.put('engineers', [
    { ...SAM, vehicleIds: [VAN.id, NEW_VAN.id] },
    PRIYA,
  ]);
  await office.put('tickets', tickets);
  await sendAs(server, PRIYA, storiesOf(PRIYA));
  await sendAs(server, SAM, [...storiesOf(SAM), ...paperwork()]);
  await office.put('articles', [ARTICLE]);
  await office.put('documents', DOCUMENTS);
  for (const { id, title } of DOCUMENTS)
    await office.putDocumentFile(id, title);
  await office.put('messages', [
    { id: 'pump', ticketId: 'NF-1005', body: 'The pump is on order.' },
  ]);
};
