import { cleanupAsync } from '@testing-library/react-native';

const cleanupTasks = [];

export function addCleanupTask(task) {
  cleanupTasks.push(task);
}

export async function unmountAndCleanUp() {
  await cleanupAsync();
  await Promise.all(cleanupTasks.splice(0).map((task) => task()));
}
