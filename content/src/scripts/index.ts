import type { Course } from './script';
import { backTension } from './yoga/back-tension';

export const THEMES: Course[] = [backTension];
