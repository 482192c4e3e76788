import { useMemo } from 'react';
import { z } from 'zod';
import { confirmationField } from '../../../domain/input/fields';
import { changeStanding, type Person, type StandingChange } from '../../../domain/staff/people';
import {
  readAuditLog,
  readPerson,
  searchPeople,
  sendStanding,
  type LoggedAction,
} from '../../services/staff/people';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type SubmitForm } from '../forms/useSubmitForm';

export function usePeople(query: string): Loadable<Person[]> {
  return useLoad({ key: ['people', 'matching', query], load: () => searchPeople(query) });
}

export function usePerson(uid: string): Loadable<Person> {
  return useLoad({ key: ['people', uid], staleTime: 0, load: () => readPerson(uid) });
}

export function useAuditLog(riderId?: string): Paged<LoggedAction> {
  return usePages({ key: ['auditLog', riderId], load: after => readAuditLog(riderId, after) });
}

type Typed = { reason: string; word: string };

export function useStandingForm(
  uid: string,
  change: StandingChange,
  word: string,
  onDone: () => void,
): SubmitForm<Typed, Typed> {
  return useSubmitForm({
    schema: useMemo(
      () => z.object({ reason: changeStanding.input.shape.reason, word: confirmationField(word) }),
      [word],
    ),
    initial: { reason: '', word: '' },
    draft: { part: `${uid}/${change}`, excludedFields: ['word'] },
    send: ({ reason }) => sendStanding({ uid, change, reason }),
    refresh: [['people'], ['auditLog']],
    onDone,
  });
}
