import type { Subject } from '../infra/subject';

export const challenges: Subject = {};
