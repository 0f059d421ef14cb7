import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string): Locator => scope.getByRole('textbox', { name });
export const heading = (scope: Scope, name: string): Locator =>
  scope.getByRole('heading', { name });
export const tab = (scope: Scope, name: string): Locator => scope.getByRole('tab', { name });
