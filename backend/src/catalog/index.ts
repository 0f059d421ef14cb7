import { paths } from '../infra/paths';
import { isTrial } from '../infra/settings';
import type { Subject } from '../infra/subject';
import { eraseMarks, marksOf } from './marks';
import { catalogRoutes } from './routes';
import { loadStarterLibrary } from './starter';
import { removeUnusedAssets } from './unused-assets';

export const catalog: Subject = {
  routes: catalogRoutes,
  jobs: [{ name: 'unused-assets', cron: '40 3 * * *', run: removeUnusedAssets }],
  start: (services) =>
    loadStarterLibrary(services, paths.starterLibrary, isTrial(services.settings)),
  purge: eraseMarks,
  exportData: marksOf,
};
