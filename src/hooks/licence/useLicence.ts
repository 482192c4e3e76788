import { useStore } from 'zustand';
import { MINUTE } from '../../../domain/core/time';
import type { Bank } from '../../../domain/licence/bank';
import type { MockExam } from '../../../domain/licence/exam';
import type { Lesson, Tip } from '../../../domain/licence/guides';
import {
  keptBank,
  readBankManifest,
  readExams,
  readLessons,
  readTips,
} from '../../services/licence/licence';
import { studyStore } from '../../stores/study';
import { useOwner } from '../accounts/useSession';
import { useKeptEdition } from '../data/useKeptEdition';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';

/** Refresh `['bankEdition']` after publishing, and the bank follows. */
export function useBank(): Loadable<Bank> {
  const latest = useLoad({
    key: ['bankEdition'],
    shared: true,
    staleTime: 10 * MINUTE,
    load: readBankManifest,
  });
  return useKeptEdition(keptBank, latest.data, readBankManifest);
}

export function useStudy(): ReturnType<ReturnType<typeof studyStore>['getState']> {
  return useStore(studyStore(useOwner()));
}

export function useExamHistory(): Paged<MockExam> {
  const uid = useOwner();
  return usePages({ key: ['mockExams'], load: after => readExams(uid, after) });
}

export function useTips(): Paged<Tip> {
  return usePages({ key: ['tips'], shared: true, load: readTips });
}

export function useLessons(): Paged<Lesson> {
  return usePages({ key: ['lessons'], shared: true, load: readLessons });
}
