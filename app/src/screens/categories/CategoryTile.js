import { CalendarTile } from '../../components/CalendarTile.js';
import { TypeTile } from '../../components/TypeTile.js';

/** `category` is an event type, which has a `kind`, or a calendar. */
export function CategoryTile({ category }) {
  if (category.kind) return <TypeTile eventType={category} />;
  return <CalendarTile calendarId={category.id} color={category.color} />;
}
