import { accounts } from './accounts';
import { companies } from './companies';
import { roster } from './roster';
import { audit } from './audit';
import { catalog } from './catalog';
import { editor } from './editor';
import { practice } from './practice';
import { booking } from './booking';
import { calls } from './calls';
import { chat } from './chat';
import { challengesSubject } from './challenges';
import type { Subject } from './infra/subject';

export const subjects: readonly Subject[] = [
  accounts,
  companies,
  roster,
  audit,
  catalog,
  editor,
  practice,
  booking,
  calls,
  chat,
  challengesSubject,
];
