export const calendar = {
  dayLabel: { today: 'today' },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    addOnDate: 'New event on %{date}',
    timedBlock: '%{title}, %{date}, %{start} to %{end}',
    continuedBlock: '%{title}, %{date}, continued until %{end}',
    allDayBlock: { one: '%{title}, %{firstDate}, all day', other: '%{title}, %{firstDate} to %{lastDate}' },
    until: 'until',
    free: 'Free',
    minutes: '%{minutes} m',
    hoursAndMinutes: '%{hours} h %{minutes}',
  },
};
