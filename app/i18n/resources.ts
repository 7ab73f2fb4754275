import * as analysis from './messages/analysis';
import * as auth from './messages/auth';
import * as children from './messages/children';
import * as common from './messages/common';
import * as errors from './messages/errors';
import * as home from './messages/home';
import * as learn from './messages/learn';
import * as legal from './messages/legal';
import * as recommendations from './messages/recommendations';
import * as routines from './messages/routines';
import * as run from './messages/run';
import * as sleep from './messages/sleep';
import * as stars from './messages/stars';
import * as store from './messages/store';
import * as sync from './messages/sync';
import * as validation from './messages/validation';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getMessages(language: Language) {
  return {
    analysis: analysis[language],
    auth: auth[language],
    children: children[language],
    common: common[language],
    errors: errors[language],
    home: home[language],
    learn: learn[language],
    recommendations: recommendations[language],
    legal: legal[language],
    routines: routines[language],
    run: run[language],
    sleep: sleep[language],
    stars: stars[language],
    store: store[language],
    sync: sync[language],
    validation: validation[language],
  };
}
