import { surroundings } from './surroundings';

export const reminders = { cancelAll: async () => surroundings.set({ reminders: [] }) };
