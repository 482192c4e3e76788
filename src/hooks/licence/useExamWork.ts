import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isRefusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import { deadlineOf, type AnswerSheet } from '../../../domain/licence/exam';
import { i18n } from '../../locales/i18n';
import { sendAnswerSheet } from '../../services/licence/licence';
import { showToast } from '../../stores/overlays';
import { reloadQueries } from '../../stores/queries';
import { adoptGuestStudy, dropUnsent, studyStore, submitExam } from '../../stores/study';

const RESEND_MS = 10 * SECOND;

/** Submits an exam at its deadline, whichever screen is open. */
export function useExamDeadline(owner: string): void {
  const deadline = useStore(studyStore(owner), ({ sitting }) =>
    sitting?.submittedAt === null ? deadlineOf(sitting) : null,
  );
  useEffect(() => {
    if (deadline === null) return;
    const check = (): void => {
      if (Date.now() >= deadline) submitExam(owner);
    };
    check();
    // One long timer would stand still while the phone sleeps.
    const timer = setInterval(check, SECOND / 2);
    return () => clearInterval(timer);
  }, [owner, deadline]);
}

async function deliver(uid: string, sheet: AnswerSheet): Promise<void> {
  if (!onlineManager.isOnline()) return;
  try {
    await sendAnswerSheet(sheet);
  } catch (error) {
    if (!isRefusal(error, 'notFound') && !isRefusal(error, 'invalidInput')) return;
    // It can never be marked, and would hold up the results behind it.
    showToast(i18n.t('licence.result.unmarkable'), 'bad');
  }
  dropUnsent(uid, sheet.examId);
  await reloadQueries(['mockExams']);
}

/** Sends finished exams to the rider's history, oldest first, until each is confirmed. */
export function useExamDelivery(uid: string): void {
  useEffect(() => adoptGuestStudy(uid), [uid]);
  const oldest = useStore(studyStore(uid), ({ unsent }) => unsent[0]);
  useEffect(() => {
    if (!oldest) return;
    const send = (): void => void deliver(uid, oldest);
    send();
    const timer = setInterval(send, RESEND_MS);
    const stop = onlineManager.subscribe(send);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [uid, oldest]);
}
