import { afterAll } from 'vitest';
import { dropTestDatabase } from './testDatabase.ts';

afterAll(dropTestDatabase);
