CREATE TABLE `accountState` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `activeRuns` (
	`childId` text PRIMARY KEY NOT NULL,
	`run` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `articles` (
	`id` text NOT NULL,
	`language` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`version` integer NOT NULL,
	`position` integer NOT NULL,
	`summary` text NOT NULL,
	`minutes` integer NOT NULL,
	`bodyMd` text NOT NULL,
	PRIMARY KEY(`id`, `language`)
);
--> statement-breakpoint
CREATE TABLE `contentState` (
	`id` integer PRIMARY KEY NOT NULL,
	`version` integer,
	`checkedAt` text,
	`hasFailed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quizAttempts` (
	`id` text PRIMARY KEY NOT NULL,
	`quizId` text NOT NULL,
	`scorePct` integer NOT NULL,
	`passed` integer NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quizzes` (
	`id` text NOT NULL,
	`language` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`version` integer NOT NULL,
	`questions` text NOT NULL,
	PRIMARY KEY(`id`, `language`)
);
--> statement-breakpoint
CREATE TABLE `readMarks` (
	`articleId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pendingReceipts` (
	`receipt` text PRIMARY KEY NOT NULL,
	`store` text NOT NULL,
	`productId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `children` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`birthDate` text NOT NULL,
	`targetBedtime` text NOT NULL,
	`planGoalBedtime` text,
	`planStepStartedOn` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rewards` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`cost` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routineRuns` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`routineId` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text NOT NULL,
	`status` text NOT NULL,
	`stepsDone` integer NOT NULL,
	`countsForCourse` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `routineRunsByChild` ON `routineRuns` (`childId`,`startedAt`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`name` text NOT NULL,
	`isArchived` integer NOT NULL,
	`createdAt` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleepEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`night` text NOT NULL,
	`bedtime` text,
	`bedtimeUtcOffset` integer,
	`onsetAt` text NOT NULL,
	`onsetUtcOffset` integer NOT NULL,
	`wakeAt` text NOT NULL,
	`wakeUtcOffset` integer NOT NULL,
	`wakings` integer NOT NULL,
	`quality` integer,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleepEntriesByChild` ON `sleepEntries` (`childId`,`night`);--> statement-breakpoint
CREATE TABLE `starEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`taskId` text,
	`rewardId` text,
	`reversedEventId` text,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `starEventsByChild` ON `starEvents` (`childId`,`at`,`delta`);--> statement-breakpoint
CREATE TABLE `starTasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`stars` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejections` (
	`opId` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`code` text NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncOps` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`queuedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `syncOpsByRecord` ON `syncOps` (`recordId`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`hasCompletedFirstPull` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`updatedAt` text NOT NULL,
	PRIMARY KEY(`entity`, `recordId`)
);
