export const settings = {
  tracking: {
    title: 'What I track',
    typesAndCalendars: 'Types and calendars',
    disabled: '%{name} is hidden. Nothing was deleted.',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  weekStart: {
    section: 'My week',
    title: 'Week starts on',
    automatic: { title: 'Automatic', subtitle: 'Follows your phone' },
  },
  data: {
    title: 'My data',
    exportShifts: 'Export shifts',
    exportShiftsSubtitle: 'For another calendar or a spreadsheet',
    footnote:
      'Notes and health logs stay on this phone. They are not in your account or in the phone’s cloud backup, so export now and then.',
  },
  export: {
    title: 'Export',
    never: 'No backup exported yet',
    lastDate: 'Last export %{date}',
    afterCrash: 'Export a backup',
    withoutServer: 'The file has everything on this phone. Your account could not be reached.',
    failed: 'Could not export. Free up some space on your phone and try again.',
  },
  recordCounts: {
    events: 'Shifts and events',
    notes: 'Private notes',
    periodLogs: 'Period logs',
    poopLogs: 'Poop logs',
    templates: 'Templates and rotations',
    types: 'Types and calendars',
    settings: 'Your settings',
  },
  sharedCalendars: {
    description: '“%{name}” is shared with %{recipients}.',
    recipientCount: '%{count} people',
  },
  restore: {
    title: 'Restore',
    subtitle: 'From a Daymoon backup file',
    prompt: {
      title: 'Bring your calendar back',
      message:
        'Choose a file that you made with Export, up to %{maxMegabytes} MB. You will see what it holds before anything changes.',
    },
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    reading: 'Reading the file…',
    contents: 'In the backup of %{date}',
    summary: 'Restoring %{effects}.',
    effects: {
      addedCount: { one: 'adds 1 item', other: 'adds %{countText} items' },
      updatedCount: { one: 'updates 1 item', other: 'updates %{countText} items' },
      deletedCount: {
        one: 'removes 1 item that you had deleted',
        other: 'removes %{countText} items that you had deleted',
      },
    },
    upToDate: {
      title: 'Nothing to restore',
      message: 'This backup holds nothing newer than your phone does.',
    },
    invalidRecords: {
      one: '1 item in this file cannot be read and is left out.',
      other: '%{count} items in this file cannot be read and are left out.',
    },
    sharedTitle: 'Friends will see these changes',
    sharesUnknown:
      'Could not check which calendars you share. Friends will see what you restore into a shared calendar.',
    footnote:
      'Whatever you changed after this backup keeps its newer version. Events that you deleted since stay deleted, but notes and health logs come back.',
    submit: 'Restore this backup',
    success: 'Backup restored',
    errors: {
      too_large: {
        title: 'This file is too large',
        message: 'A backup can be up to %{maxMegabytes} MB. Nothing was changed.',
      },
      wrong_format: {
        title: 'This is not a Daymoon backup',
        message: 'Look for a file whose name starts with “daymoon-backup”. Nothing was changed.',
      },
      truncated: {
        title: 'This backup is cut off',
        message: 'Part of the file is missing. Download or copy it again. Nothing was changed.',
      },
      newer_version: {
        title: 'This backup is from a newer Daymoon',
        message: 'Update the app, then try again. Nothing was changed.',
      },
      invalid_content: {
        title: 'This backup is damaged',
        message: 'Its contents cannot be read. Try another copy. Nothing was changed.',
      },
      unreadable: {
        title: 'Could not open the file',
        message: 'If it is in cloud storage, download it first. Nothing was changed.',
      },
    },
  },
};
