import {auth} from './auth';
import {common} from './common';
import {errors} from './errors';
import {location} from './location';
import {moderation} from './moderation';
import {notices} from './notices';
import {settings} from './settings';
import {trackAdmin} from './trackAdmin';
import {trackDetail} from './trackDetail';
import {tracks} from './tracks';

export const en = {
  auth,
  common,
  errors,
  location,
  moderation,
  notices,
  settings,
  trackAdmin,
  trackDetail,
  tracks,
};
