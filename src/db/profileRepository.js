import { createDayGoal } from '../domain/goal';
import { startDayGoal } from './dayGoalRepository';
import { defineTable } from './table';

export const profileTable = defineTable({
  name: 'profile',
  columns: [
    'goalType',
    'weightKg',
    'unit',
    'dayPattern',
    'trainingTime',
    'dailyGoalG',
    'goalIsCustom',
    'mealSplit',
    'createdAt',
  ],
  booleanColumns: ['goalIsCustom'],
  jsonColumns: ['mealSplit'],
});

export async function getProfile(connection) {
  const [profile = null] = await profileTable.selectRecords(connection);
  return profile;
}

/** The goal of `profile` applies from `today`; earlier days keep theirs. */
export async function saveProfile(connection, profile, today) {
  await profileTable.deleteRecords(connection);
  await profileTable.upsertRecords(connection, [profile]);
  await startDayGoal(connection, createDayGoal(profile, today));
}
