import type { StarterSession } from '@respite/core/catalog/starter-library';
import { AREAS, TRAITS, type Trait } from '@respite/core/catalog/vocabulary';
import type { Pose } from '../figure/pose';
import { holding } from '../figure/skeleton';
import type { Care } from '../movement/exercise';
import type { ClassScript } from '../scripts/script';
import type { ClassPlan } from './class-plan';

const SORE: Care[] = ['back', 'neck', 'shoulders', 'wrists', 'hips', 'knees'];
const PROPS = { mat: ['Mat', 'Cushion (optional)'], chair: ['Chair without wheels'], floor: [] };

const leansOnHands = ({ arms }: Pose): boolean => arms.some(({ on }) => on === 'floor');

const kneels = (pose: Pose): boolean =>
  holding(pose).legs.some(({ root, joint }) => joint[1] < 8 && root[1] > 20);

function cautionFor(care: Care[]): string {
  const sore = SORE.filter((part) => care.includes(part));
  const parts = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(sore);
  return [
    sore.length > 0 && `Take the easier options if you have pain in your ${parts}.`,
    care.includes('dizziness') &&
      'If you get dizzy or unsteady, move slowly and keep something to hold nearby.',
    'Ask a clinician first if you are pregnant, injured or recovering from surgery.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What a class asks of the body, worked out from every pose that it passes through. */
export function classFacts(
  { exercises }: ClassScript,
  { clips, setting }: ClassPlan,
): Pick<StarterSession, 'areas' | 'traits' | 'props' | 'caution'> {
  const poses = clips.flatMap(({ moves }) => moves.map(({ to }) => to));
  const has: Record<Trait, boolean> = {
    'no-mat': setting !== 'mat',
    chair: setting === 'chair',
    'no-wrists': !poses.some(leansOnHands),
    'no-kneeling': !poses.some(kneels),
  };
  const worked = exercises.flatMap(({ areas }) => areas);
  const count = (area: string): number => worked.filter((each) => each === area).length;
  return {
    areas: AREAS.filter((area) => count(area) >= (area === 'wrists' ? 1 : 2)).sort(
      (a, b) => count(b) - count(a),
    ),
    traits: TRAITS.filter((trait) => has[trait]),
    props: PROPS[setting],
    caution: cautionFor(exercises.flatMap(({ care }) => care)),
  };
}
