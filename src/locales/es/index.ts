import admin from './admin.json';
import checkout from './checkout.json';
import common from './common.json';
import contacts from './contacts.json';
import customers from './customers.json';
import documents from './documents.json';
import editor from './editor.json';
import errors from './errors.json';
import home from './home.json';
import hotlists from './hotlists.json';
import items from './items.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import transactions from './transactions.json';

export const es = {
  admin,
  checkout,
  common,
  contacts,
  customers,
  documents,
  editor,
  errors,
  home,
  hotlists,
  items,
  settings,
  signIn,
  sync,
  transactions,
};
