import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { booking } from './en/booking';
import { call } from './en/call';
import { catalog } from './en/catalog';
import { challenges } from './en/challenges';
import { chat } from './en/chat';
import { common } from './en/common';
import { emergency } from './en/emergency';
import { joining } from './en/joining';
import { player } from './en/player';
import { progress } from './en/progress';
import { psychologist } from './en/psychologist';

const en = {
  common,
  account,
  booking,
  call,
  catalog,
  challenges,
  chat,
  emergency,
  joining,
  player,
  progress,
  psychologist,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
