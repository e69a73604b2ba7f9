const email = 'rizky@example.com';

/** Runs in the page. */
async function fillOutbox() {
  const { outbox, cache } = window.seabag.getScope();
  const [notice] = cache.getData('notices').results;
  const attachments = [{ path: 'book.pdf', mime: 'application/pdf', sizeBytes: 4_300_000 }];
  const upload = await outbox.enqueue('uploadDocument', { uploadKey: 'book', type: 'seaman_book' }, { attachments });
  await outbox.enqueue('uploadDocument', { uploadKey: 'coc', type: 'coc' }, { attachments, isHeld: true });
  await outbox.enqueue('markNoticeRead', { noticeId: notice.id, title: notice.title });
  const title = 'Advanced Training for Liquefied Gas Tanker Cargo Operations';
  const pausedUpload = await outbox.enqueue(
    'uploadDocument',
    { uploadKey: 'gas', type: 'other', title },
    { attachments },
  );
  const application = await outbox.enqueue('applyToVacancy', { vacancyId: notice.id, rank: 'Chief Officer' });
  outbox.itemStore.setState(({ values }) => ({
    values: {
      ...values,
      [upload.id]: { ...upload, checkpoint: { sentBytes: 2_700_000 } },
      [pausedUpload.id]: { ...pausedUpload, status: 'paused' },
      [application.id]: { ...application, status: 'refused', refusal: { code: 'vacancy_closed' } },
    },
    damagedNames: ['damaged'],
  }));
}

async function openFilledOutbox({ page, goOffline, openScreen }) {
  await goOffline();
  await page.evaluate(fillOutbox);
  await openScreen('Outbox');
}

const scenes = [
  { name: 'offline', email, height: 1200, run: openFilledOutbox },
  {
    name: 'cancel',
    email,
    async run(tools) {
      await openFilledOutbox(tools);
      await tools.press('common.cancel');
    },
  },
  { name: 'empty', email, run: ({ openScreen }) => openScreen('Outbox') },
];

module.exports = { scenes };
