import { buildStrength } from './fitness/build-strength';
import { moveFreely } from './fitness/move-freely';
import { raiseEnergy } from './fitness/raise-energy';
import type { Course } from './script';
import { backTension } from './yoga/back-tension';
import { balance } from './yoga/balance';
import { core } from './yoga/core';
import { neckAndShoulders } from './yoga/neck-and-shoulders';
import { strength } from './yoga/strength';
import { windDown } from './yoga/wind-down';

export const THEMES: Course[] = [backTension, balance, strength, core, neckAndShoulders, windDown];

export const OBJECTIVES: Course[] = [buildStrength, raiseEnergy, moveFreely];

export const CLASSES = [...THEMES, ...OBJECTIVES].flatMap(({ classes }) => classes);
