export const digestSizes = {
  chartHeight: 88,
  barMaxWidth: 28,
  barGap: 1,
  emptyBarHeight: 3,
  countMinWidth: 64,
} as const;
