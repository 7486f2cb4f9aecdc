export const charts = {
  noData: 'No data',
  incomplete: 'Incomplete',
  total: 'Total',
  duration: 'Duration',
  showTable: 'Show {{title}} as a table',
  showChart: 'Show {{title}} as a chart',
  showMoreRows: 'Show more',
  chartLabel: '{{title}} chart',
  labeledValue: '{{label}} {{value}}',
} as const;
