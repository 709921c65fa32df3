import { format, startOfDay } from 'date-fns';

import { capitalize, formatDate, formatDay } from '../../utils/formatTime';

export interface DaySection<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** "Today", "Yesterday" or "Friday, Jan 8". */
function formatDayTitle(day: Date): string {
  const dayName = formatDay(day);
  return dayName === formatDate(day)
    ? `${format(day, 'EEEE')}, ${dayName}`
    : capitalize(dayName);
}

/** Groups sorted `items` by calendar day in the phone's zone, keeping their order. */
export function groupByDay<Item>(
  items: Item[],
  getInstant: (item: Item) => string,
): DaySection<Item>[] {
  const sections: DaySection<Item>[] = [];
  for (const item of items) {
    const day = startOfDay(getInstant(item));
    const key = day.toISOString();
    const lastSection = sections[sections.length - 1];
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, title: formatDayTitle(day), data: [item] });
  }
  return sections;
}
