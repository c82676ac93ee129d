export { MonthCalendarScreen as default } from "@/screens/calendar/MonthCalendarScreen";
