import { startOfDay } from 'date-fns';

interface DaySection<Item> {
  /** The start of the day, as an ISO 8601 instant. */
  key: string;
  data: Item[];
}

/** Groups sorted `items` by calendar day in the phone's zone, keeping their order. */
export function groupByDay<Item>(
  items: Item[],
  getInstant: (item: Item) => string,
): DaySection<Item>[] {
  const sections: DaySection<Item>[] = [];
  for (const item of items) {
    const key = startOfDay(getInstant(item)).toISOString();
    const lastSection = sections[sections.length - 1];
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, data: [item] });
  }
  return sections;
}
