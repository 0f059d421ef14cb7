import type { ReactNode } from 'react';
import { Page } from '../../components/Page';

export function ChallengesPage(): ReactNode {
  return <Page title="Challenges">{null}</Page>;
}
