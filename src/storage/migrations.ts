/** Entry n upgrades schema version n to n + 1. Never edit a released entry; append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE Task (
    id                TEXT NOT NULL PRIMARY KEY,
    title             TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
    notes             TEXT CHECK (length(notes) <= 2000),
    dueDate           TEXT CHECK (dueDate IS date(dueDate)),
    dueTime           TEXT CHECK (dueTime IS strftime('%H:%M', dueTime)),
    repeatRule        TEXT NOT NULL CHECK (repeatRule IN ('none', 'daily', 'weekly', 'monthly')),
    repeatInterval    INTEGER NOT NULL CHECK (repeatInterval BETWEEN 1 AND 99),
    repeatEndDate     TEXT CHECK (repeatEndDate IS date(repeatEndDate)),
    repeatAnchorDay   INTEGER CHECK (repeatAnchorDay BETWEEN 1 AND 31),
    reminderOffsetMin INTEGER CHECK (reminderOffsetMin IN (0, 5, 15, 30, 60)),
    status            TEXT NOT NULL CHECK (status IN ('open', 'done')),
    completedAt       TEXT,
    seriesId          TEXT,
    createdAt         TEXT NOT NULL,
    updatedAt         TEXT NOT NULL,
    CONSTRAINT timeRequiresDate CHECK (dueTime IS NULL OR dueDate IS NOT NULL),
    CONSTRAINT reminderRequiresTime CHECK (reminderOffsetMin IS NULL OR dueTime IS NOT NULL),
    CONSTRAINT endFollowsDueDate CHECK (repeatEndDate >= dueDate),
    CONSTRAINT completedAtMatchesStatus CHECK ((status = 'done') = (completedAt IS NOT NULL)),
    CONSTRAINT ruleRequiresSeriesHead CHECK (
      repeatRule = 'none' OR (status = 'open' AND dueDate IS NOT NULL AND seriesId IS NOT NULL)
    )
  ) STRICT;

  CREATE UNIQUE INDEX TaskSeriesHead ON Task (seriesId) WHERE repeatRule <> 'none';
  CREATE INDEX TaskByCalendarDate ON Task (status, dueDate, completedAt);
  CREATE INDEX TaskByCompletion ON Task (completedAt) WHERE completedAt IS NOT NULL;

  -- taskId is not a foreign key: a row outlives its task until the notification is cancelled.
  CREATE TABLE ScheduledNotification (
    osNotificationId TEXT NOT NULL PRIMARY KEY,
    taskId           TEXT NOT NULL,
    fireAt           TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Settings (
    id                       INTEGER PRIMARY KEY CHECK (id = 1),
    theme                    TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    weekStart                INTEGER NOT NULL CHECK (weekStart IN (0, 1)),
    defaultReminderOffsetMin INTEGER CHECK (defaultReminderOffsetMin IN (0, 5, 15, 30, 60)),
    showNoDate               INTEGER NOT NULL CHECK (showNoDate IN (0, 1)),
    showLater                INTEGER NOT NULL CHECK (showLater IN (0, 1)),
    completedVisibleDays     INTEGER NOT NULL CHECK (completedVisibleDays = 7)
  ) STRICT;
  `,
];
