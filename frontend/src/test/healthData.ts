import { eachDayOfInterval, lightFormat } from 'date-fns';

type Kind = 'steps' | 'metres';

const samples: { kind: Kind; date: string; value: number }[] = [];

/** What the phone's health store holds, behind the fakes of both libraries. */
export const healthData = {
  access: 'notAsked' as 'notAsked' | 'allowed' | 'refused',
  /** What the person will choose at the prompt. */
  answer: 'allowed' as 'allowed' | 'refused',

  /** One device's count for a day. */
  record(kind: Kind, date: string, value: number) {
    samples.push({ kind, date, value });
  },

  /** Devices that were carried together saw the same walk, so the store counts the fullest one. */
  days(kind: Kind, from: Date, until: Date) {
    return eachDayOfInterval({ start: from, end: +until - 1 }).map((start) => {
      const date = lightFormat(start, 'yyyy-MM-dd');
      const counts = samples.filter((each) => each.kind === kind && each.date === date);
      return { start, date, total: Math.max(0, ...counts.map(({ value }) => value)) };
    });
  },

  reset() {
    samples.length = 0;
    healthData.access = 'notAsked';
    healthData.answer = 'allowed';
  },
};
