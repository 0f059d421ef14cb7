import { expect, test } from 'vitest';
import { poseAt } from './poses';

const chapters = Object.entries({ Cat: 10, Cow: 40, Rest: 100 }).map(([title, startSec]) => ({
  title,
  startSec,
  easier: null,
  pictureUrl: null,
}));

test.each([
  [5, []],
  [10, [undefined, 'Cat', 'Cow', 30]],
  [39, [undefined, 'Cat', 'Cow', 1]],
  [39.9, ['Cat', 'Cow', 'Rest', 60]],
  [110, ['Cow', 'Rest', undefined, 10]],
  [120.3, ['Cow', 'Rest', undefined, 0]],
])('at %d seconds', (positionSec, expected) => {
  const pose = poseAt({ chapters, durationSec: 120 }, positionSec);
  expect(
    pose ? [pose.previous?.title, pose.current.title, pose.next?.title, pose.leftSec] : [],
  ).toEqual(expected);
});
