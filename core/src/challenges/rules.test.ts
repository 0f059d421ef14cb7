import { describe, expect, it } from 'vitest';
import { leaderboardOf, lengthInDays, phaseOf, type TeamTally } from './rules';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

it.each([
  ['2027-01-31', 'upcoming'],
  ['2027-02-01', 'active'],
  ['2027-02-28', 'active'],
  ['2027-03-01', 'ended'],
])('on %s a February challenge is %s', (today, phase) => {
  expect(phaseOf(FEBRUARY, today)).toBe(phase);
});

it('counts both ends of a challenge', () => {
  expect(lengthInDays(FEBRUARY)).toBe(28);
});

describe('the leaderboard', () => {
  const team = (name: string, members: number, contributors: number, total: number): TeamTally => ({
    teamId: name,
    name,
    members,
    contributors,
    total,
  });
  const scores = (tallies: TeamTally[], own: string | null) =>
    leaderboardOf(tallies, own).map(({ name, score }) => [name, score]);

  it('ranks by the rounded average, so a large team has no head start', () => {
    expect(scores([team('Large', 30, 30, 90_000), team('Small', 6, 5, 20_003)], null)).toEqual([
      ['Small', 3334],
      ['Large', 3000],
    ]);
  });

  it('shows one’s own team at once, and another from its fifth contributor', () => {
    const tallies = [team('Four', 9, 4, 900), team('Five', 9, 5, 90), team('Own', 2, 1, 50)];
    expect(scores(tallies, 'Own')).toEqual([
      ['Own', 25],
      ['Five', 10],
      ['Four', null],
    ]);
  });

  it('orders hidden teams by name, after an empty team’s 0', () => {
    const tallies = [team('B', 3, 3, 9000), team('A', 3, 1, 3), team('Empty', 0, 0, 0)];
    expect(scores(tallies, null)).toEqual([
      ['Empty', 0],
      ['A', null],
      ['B', null],
    ]);
  });
});
