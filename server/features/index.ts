import type { Feature } from '@/server/platform/feature';

import { account } from './account';
import { activity } from './activity';
import { analytics } from './analytics';
import { auth } from './auth';
import { billing } from './billing';
import { blocking } from './blocking';
import { chat } from './chat';
import { finder } from './finder';
import { imports } from './imports';
import { stock } from './listings';
import { matching } from './matching';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { operations } from './operations';
import { reviews } from './reviews';
import { saved } from './saved';
import { search } from './search';
import { socket } from './socket';
import { myStock } from './stock';
import { files } from './uploads';

export const features: Feature[] = [
  operations,
  members,
  socket,
  auth,
  files,
  notifications,
  blocking,
  stock,
  activity,
  saved,
  search,
  myStock,
  finder,
  matching,
  chat,
  offers,
  analytics,
  imports,
  billing,
  reviews,
  moderation,
  account,
];

export const routes = features.flatMap((feature) => feature.routes ?? []);
export const workers = features.flatMap((feature) => feature.workers ?? []);
export const listeners = features.flatMap((feature) => feature.listeners ?? []);
