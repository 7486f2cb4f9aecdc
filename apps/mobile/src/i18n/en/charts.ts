export const charts = {
  noData: 'No data',
  noValue: '–',
  incomplete: 'Incomplete',
  showTable: 'Show {{title}} as a table',
  showChart: 'Show {{title}} as a chart',
  chartLabel: '{{title}} chart',
  guide: '{{label}} {{value}}',
  unselected: 'Nothing selected',
} as const;
