import type { Subject } from '../infra/subject';

export const chat: Subject = {};
