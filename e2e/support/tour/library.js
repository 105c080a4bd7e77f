// Messages, documents and the knowledge base.

async function messages({ phone, go, pass, back }) {
  await go('Messages', phone.button(/^Inbox/), 'Message the office');
  await pass('Thread', 'Message the office', 'Send');
  await go('Reply errors', 'Send', 'Write a message first');
  await phone.field('Reply').fill('Thanks. I am at the depot on Tuesday.');
  await pass('Send a reply', 'Send', 'Thanks. I am at the depot');
  await back('a thread');
  await back('Messages');
}

async function documents({ phone, go, see, back, row }) {
  await go('Documents', 'Documents', 'Health and safety');
  await go('Folder', row('Company'), 'Who to ring');
  await go('Open a document', row('Who to ring'));
  await phone.page.frameLocator('iframe').getByText('Stores').waitFor();
  await see('Document', 'Who to ring');
  await back('a document');
  await back('a folder');
  await back('Documents');
}

async function knowledge({ phone, go, back, row }) {
  await go('Knowledge base', 'Knowledge base', 'Refrigeration');
  await phone.role('searchbox', 'Search articles').fill('cold room');
  await go('Article', row('Cold room running warm'), 'Ask the customer');
  await back('an article');
  await back('Knowledge base');
}

export async function library(tour) {
  await messages(tour);
  await documents(tour);
  await knowledge(tour);
}
