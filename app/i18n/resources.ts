import * as analysis from './messages/analysis';
import * as auth from './messages/auth';
import * as children from './messages/children';
import * as common from './messages/common';
import * as course from './messages/course';
import * as documents from './messages/documents';
import * as errors from './messages/errors';
import * as home from './messages/home';
import * as icons from './messages/icons';
import * as learn from './messages/learn';
import * as legal from './messages/legal';
import * as profile from './messages/profile';
import * as quiz from './messages/quiz';
import * as recommendations from './messages/recommendations';
import * as reminders from './messages/reminders';
import * as routines from './messages/routines';
import * as run from './messages/run';
import * as safeSleep from './messages/safeSleep';
import * as sleep from './messages/sleep';
import * as sleepImport from './messages/sleepImport';
import * as stars from './messages/stars';
import * as store from './messages/store';
import * as sync from './messages/sync';
import * as timer from './messages/timer';
import * as validation from './messages/validation';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getMessages(language: Language) {
  return {
    analysis: analysis[language],
    auth: auth[language],
    children: children[language],
    common: common[language],
    course: course[language],
    documents: documents[language],
    errors: errors[language],
    home: home[language],
    icons: icons[language],
    learn: learn[language],
    recommendations: recommendations[language],
    legal: legal[language],
    profile: profile[language],
    reminders: reminders[language],
    quiz: quiz[language],
    routines: routines[language],
    run: run[language],
    safeSleep: safeSleep[language],
    sleep: sleep[language],
    sleepImport: sleepImport[language],
    stars: stars[language],
    store: store[language],
    sync: sync[language],
    timer: timer[language],
    validation: validation[language],
  };
}
