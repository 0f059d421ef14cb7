import type { Role } from '@respite/core/accounts/user';
import {
  IconBuilding,
  IconListNumbers,
  IconPlayerPlay,
  IconUserStar,
  IconYoga,
  IconHistory,
  IconMailExclamation,
  IconShieldCheck,
  IconStethoscope,
  IconTrophy,
  IconUsers,
  IconUsersGroup,
  type Icon,
} from '@tabler/icons-react';
import type { ComponentType } from 'react';
import { AuditPage } from '../pages/audit/AuditPage';
import { ChallengesPage } from '../pages/challenges/ChallengesPage';
import { AdminsPage } from '../pages/companies/AdminsPage';
import { CompaniesPage } from '../pages/companies/CompaniesPage';
import { CompanyPage } from '../pages/companies/CompanyPage';
import { ExpertsPage } from '../pages/editor/ExpertsPage';
import { ProgramsPage } from '../pages/editor/ProgramsPage';
import { SessionPage } from '../pages/editor/session/SessionPage';
import { SessionsPage } from '../pages/editor/SessionsPage';
import { ThemesPage } from '../pages/editor/ThemesPage';
import { ImportPage } from '../pages/import/ImportPage';
import { RosterPage } from '../pages/roster/RosterPage';
import { TeamsPage } from '../pages/roster/TeamsPage';
import { FailedMailPage } from '../pages/staff/FailedMailPage';
import { StaffPage } from '../pages/staff/StaffPage';

export interface Section {
  path: string;
  Page: ComponentType;
  /** Without one, the page is reached from another. */
  link?: [label: string, icon: Icon];
}

const audit: Section = { path: '/audit', Page: AuditPage, link: ['Audit log', IconHistory] };

/** Each role's pages. The first is where it starts. */
export const SECTIONS: Partial<Record<Role, [Section, ...Section[]]>> = {
  admin: [
    { path: '/roster', Page: RosterPage, link: ['Roster', IconUsers] },
    { path: '/roster/import', Page: ImportPage },
    { path: '/teams', Page: TeamsPage, link: ['Teams', IconUsersGroup] },
    { path: '/challenges', Page: ChallengesPage, link: ['Challenges', IconTrophy] },
    { path: '/admins', Page: AdminsPage, link: ['Admins', IconShieldCheck] },
    audit,
  ],
  editor: [
    { path: '/sessions', Page: SessionsPage, link: ['Sessions', IconPlayerPlay] },
    { path: '/sessions/:id', Page: SessionPage },
    { path: '/programs', Page: ProgramsPage, link: ['Programs', IconListNumbers] },
    { path: '/themes', Page: ThemesPage, link: ['Yoga themes', IconYoga] },
    { path: '/experts', Page: ExpertsPage, link: ['Experts', IconUserStar] },
  ],
  operator: [
    { path: '/companies', Page: CompaniesPage, link: ['Companies', IconBuilding] },
    { path: '/companies/:id', Page: CompanyPage },
    { path: '/staff', Page: StaffPage, link: ['Staff', IconStethoscope] },
    { path: '/mail', Page: FailedMailPage, link: ['Failed mail', IconMailExclamation] },
    audit,
  ],
};
