import { globalAgent } from 'node:http';

import { TestEnvironment } from 'jest-environment-node';

import { spawnStack, type StackProcess } from './spawnStack';

// Jest loads an environment once per worker, outside the sandbox of a test
// file, so this variable is shared by every file that the worker runs.
let workerStack: Promise<StackProcess> | undefined;

export default class StackEnvironment extends TestEnvironment {
  // The conditions of React Native's own environment, which this one replaces.
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // Awaited here, so that the start does not count against a test's timeout.
    this.global.stackControlUrl = (
      await (workerStack ??= spawnStack())
    ).controlUrl;
  }

  async teardown() {
    // Each test file loads its own axios, which adds listeners to the worker's kept-alive sockets.
    globalAgent.destroy();
    await super.teardown();
  }
}
