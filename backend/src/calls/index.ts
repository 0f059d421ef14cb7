import type { Subject } from '../infra/subject';

export const calls: Subject = {};
