import type { Subject } from '../infra/subject';

export const practice: Subject = {};
