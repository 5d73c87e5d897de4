import account from './account.json';
import analytics from './analytics.json';
import auth from './auth.json';
import billing from './billing.json';
import chat from './chat.json';
import common from './common.json';
import discover from './discover.json';
import finder from './finder.json';
import imports from './imports.json';
import joining from './joining.json';
import moderation from './moderation.json';
import notices from './notices.json';
import problems from './problems.json';
import refusals from './refusals.json';
import review from './review.json';
import search from './search.json';
import stock from './stock.json';
import stone from './stone.json';
import vocabulary from './vocabulary.json';

export const en = {
  account,
  analytics,
  auth,
  billing,
  chat,
  common,
  discover,
  finder,
  imports,
  joining,
  moderation,
  notices,
  problems,
  refusals,
  review,
  search,
  stock,
  stone,
  vocabulary,
};
