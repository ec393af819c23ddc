// Builds small roster files for the tests and benchmarks of every layer.

/** Returns the lines of one VEVENT. */
export function buildIcsEvent(...propertyLines) {
  return ['BEGIN:VEVENT', ...propertyLines, 'END:VEVENT'];
}

/** Each of `components` is a line or an array of lines. */
export function buildIcs(...components) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

/** Returns a CSV grid for February 2027. Each value of `codesByName` has one character per day; `.` is empty. */
export function buildCodeGrid(codesByName) {
  const rows = Object.entries(codesByName).map(([name, codes]) =>
    [name, ...codes].join().replaceAll('.', ''),
  );
  const dayNumbers = Array.from(Object.values(codesByName)[0], (_, index) => index + 1);
  return ['February 2027', ['Name', ...dayNumbers].join(), ...rows].join('\n');
}
