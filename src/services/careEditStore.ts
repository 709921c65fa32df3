import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// User data that no server has yet: every later release must read this key and this format.
const careEditSchema = z.object({
  id: z.string(),
  applianceId: z.string(),
  part: z.enum(['tub', 'drainFilter']),
  change: z.union([
    z.object({
      lastCleanedAt: z.string(),
      isCleaningAssumed: z.boolean().default(false),
    }),
    z.object({ intervalDays: z.number() }),
  ]),
  editedAt: z.string(),
});

export type StoredCareEdit = z.infer<typeof careEditSchema>;

const getStorageKey = (userId: string) => `spinwell.careEdits.${userId}`;

/** Rejects when the stored value is unreadable. */
export async function loadCareEdits(userId: string): Promise<StoredCareEdit[]> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json === null ? [] : z.array(careEditSchema).parse(JSON.parse(json));
}

export function saveCareEdits(
  userId: string,
  edits: StoredCareEdit[],
): Promise<void> {
  return edits.length === 0
    ? AsyncStorage.removeItem(getStorageKey(userId))
    : AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(edits));
}
