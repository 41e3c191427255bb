export const home = {
  search: 'Search your documents',
  add: 'Add',
  connectHint: 'Its documents arrive on their own',
  universes: 'Universes',
  universeLabel_zero: '{{universe}}, no organization',
  universeLabel_one: '{{universe}}, {{count}} organization',
  universeLabel_other: '{{universe}}, {{count}} organizations',
  empty: {
    title: 'Your papers, in one safe',
    message: 'Bills and pay slips arrive on their own.',
    action: 'Connect your first organization',
  },
  attention: '{{name}} needs you',
  storage: {
    label: 'Storage',
    usage: '{{used}} of {{limit}}',
    unlimited: '{{used}} · no limit',
    percent: '{{percent}}%',
    detail_zero: 'Stored in France',
    detail_one: '{{count}} document · stored in France',
    detail_other: '{{count}} documents · stored in France',
  },
};
