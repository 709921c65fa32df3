import type { CommandLogEntry } from '../../../dev/simulator/commandLog.ts';
import type { Command } from '../../../server/src/modules/commands/schemas.ts';
import type { Environment } from '../environment/environment.ts';

type StoredCommand = Pick<Command, 'id' | 'type' | 'status' | 'expiresAt'> & {
  idempotencyKey: string;
};

/** A stored command and the deliveries that its appliance logged. */
type CommandTrace = StoredCommand & {
  deliveries: CommandLogEntry[];
  executionTimes: number[];
};

function listDeliveries({ households }: Environment): CommandLogEntry[] {
  return households.flatMap(({ appliance }) => appliance.memory.commandLog);
}

export async function listCommandTraces(
  environment: Environment,
): Promise<CommandTrace[]> {
  const { rows } = await environment.pool.query<StoredCommand>(
    `select id, type, status, expires_at as "expiresAt", idempotency_key as "idempotencyKey"
     from commands`,
  );
  const allDeliveries = listDeliveries(environment);
  return rows.map(command => {
    const deliveries = allDeliveries.filter(
      ({ commandId }) => commandId === command.id,
    );
    const executionTimes = deliveries.flatMap(entry => entry.executedAt ?? []);
    return { ...command, deliveries, executionTimes };
  });
}

export async function findUnendedCommands(environment: Environment) {
  const commands = await listCommandTraces(environment);
  const storedIds = new Set(commands.map(command => command.id));
  const returnedIds = environment.households
    .flatMap(household => [...household.commandIdsByKey.values()])
    .flatMap(commandIds => [...commandIds]);
  return [
    ...returnedIds
      .filter(id => !storedIds.has(id))
      .map(id => `Command ${id} was returned by the API but is not stored`),
    ...commands.flatMap(({ id, status, deliveries, executionTimes }) => {
      const isExecuted = executionTimes.length > 0;
      if (status === 'pending' || deliveries.some(entry => !entry.result)) {
        return `Command ${id} has not ended; its status is ${status}`;
      }
      // A command that timed out may have been executed, with its result lost.
      return status !== 'timedOut' && isExecuted !== (status === 'accepted')
        ? `Command ${id} is ${status} after ${executionTimes.length} executions`
        : [];
    }),
  ];
}

export async function findRepeatedCommands(environment: Environment) {
  const { households, pool } = environment;
  const commands = await listCommandTraces(environment);
  const commandIdsByKey = new Map(
    households.flatMap(household => [...household.commandIdsByKey]),
  );
  const violations = commands.flatMap(command => {
    const { id, idempotencyKey, executionTimes } = command;
    if (executionTimes.length > 1) {
      return `Command ${id} was executed ${executionTimes.length} times`;
    }
    const returnedIds = commandIdsByKey.get(idempotencyKey);
    return !returnedIds || returnedIds.size > 1
      ? `Command ${id} is not the only command of a submitted Idempotency-Key`
      : [];
  });

  const expectedUseCount = commands.filter(
    ({ type, executionTimes }) =>
      (type === 'start' || type === 'reserve') && executionTimes.length > 0,
  ).length;
  const { rows } = await pool.query<{ useCount: number }>(
    'select sum(count) as "useCount" from course_history',
  );
  const useCount = Number(rows[0]?.useCount);
  if (useCount !== expectedUseCount) {
    violations.push(
      `The course history counts ${useCount} uses; expected ${expectedUseCount}`,
    );
  }
  return violations;
}

export async function findLateCommands(environment: Environment) {
  return (await listCommandTraces(environment))
    .filter(({ executionTimes, expiresAt }) =>
      executionTimes.some(time => time >= expiresAt.getTime()),
    )
    .map(({ id }) => `Command ${id} was executed after its expiresAt`);
}
