import type { Area } from '../core/server';
import { deleteAll } from '../core/walk';
import { recordExamHandler } from './exams';

export const licenceArea: Area = {
  handlers: [recordExamHandler],
  mediaFields: [
    { collection: 'lessons', field: 'videoUrl', holds: 'one' },
    { collection: 'lessons', field: 'coverUrl', holds: 'one' },
  ],
  erase: (server, uid) => deleteAll(server.db.collection('mockExams').where('userId', '==', uid)),
};
