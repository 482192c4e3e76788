import { sheetScoring } from '../../../dev/seed/licence/seedLicence';
import { recordExam } from '../../../domain/licence/exam';
import { deleteAll } from '../../../functions/src/core/walk';
import { newBank } from '../../support/content';

export const access = { 'licence.recordExam': 'rider' };

export async function useEverything({ server, call }, leaver, other) {
  const bank = await newBank(server);
  // Marking needs only the answer key, and the search for traces visits every document.
  await deleteAll(server.db.collection('questions'));
  for (const rider of [leaver, other])
    await call(rider, recordExam, sheetScoring(bank, 45, server.now()));

  return async () => {
    const { docs } = await server.db.collection('mockExams').get();
    expect(docs.map(exam => exam.get('userId'))).toEqual([other.uid]);
  };
}
