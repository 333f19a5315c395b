import account from './account.json';
import app from './app.json';
import auth from './auth.json';
import common from './common.json';
import devices from './devices.json';
import errors from './errors.json';
import settings from './settings.json';
import marking from './marking.json';
import station from './station.json';
import validation from './validation.json';

export const en = {
  account,
  app,
  auth,
  common,
  devices,
  errors,
  settings,
  marking,
  station,
  validation,
};
