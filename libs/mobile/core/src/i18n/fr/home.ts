import type { home as en } from '../en/home';

export const home: typeof en = {
  search: 'Rechercher dans vos documents',
  add: 'Ajouter',
  addTitle: 'Ajouter à votre coffre',
  connectHint: 'Ses documents arrivent tout seuls',
  universes: 'Univers',
  universeLabel_zero: '{{universe}}, aucun organisme',
  universeLabel_one: '{{universe}}, {{count}} organisme',
  universeLabel_other: '{{universe}}, {{count}} organismes',
  empty: {
    title: 'Vos papiers, dans un seul coffre',
    message: 'Vos factures arrivent toutes seules.',
    action: 'Connecter un premier organisme',
  },
  attention: '{{name}} à vérifier',
  storage: {
    label: 'Stockage',
    usage: '{{used}} sur {{limit}}',
    unlimited: '{{used}} · sans limite',
    percent: '{{percent}} %',
    detail_zero: 'Hébergé en France',
    detail_one: '{{count}} document · hébergé en France',
    detail_other: '{{count}} documents · hébergés en France',
  },
};
