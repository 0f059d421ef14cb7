import { format, parseISO } from 'date-fns';

export const number = (value: number): string => value.toLocaleString('en');

export const people = (count: number): string =>
  `${number(count)} ${count === 1 ? 'person' : 'people'}`;

export const date = (iso: string): string => format(parseISO(iso), 'd MMM yyyy');

export const dateAndTime = (iso: string): string => format(parseISO(iso), 'd MMM yyyy, HH:mm');

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);
