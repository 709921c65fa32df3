import { publishApplianceChange } from '../events/messages.ts';
import { createNotifications } from '../notifications/service.ts';
import { markOrdersRefilled } from '../orders/repository.ts';
import { requestAutomaticOrder } from '../orders/service.ts';
import type { Tank } from '../status/schemas.ts';
import type { TransitionHandler } from '../status/transitions.ts';
import { saveTankLevel } from './tankRepository.ts';

function describeShortage(
  nickname: string,
  tank: Tank,
  level: 'low' | 'empty',
) {
  return level === 'low'
    ? {
        title: `${nickname}: ${tank} is low`,
        body: `Refill the ${tank} tank soon.`,
      }
    : {
        title: `${nickname}: ${tank} is empty`,
        body: `Refill the ${tank} tank before your next wash.`,
      };
}

export const handleTankTransition: TransitionHandler = async (
  context,
  transaction,
  { appliance, transition },
) => {
  if (transition.type !== 'tankLevelChanged') return;
  if (
    !context.catalog.getModel(appliance.modelCode).features.includes('autoDose')
  )
    return;

  const { tank, level, occurredAt } = transition;
  const key = { applianceId: appliance.id, tank };
  const refillCount = await saveTankLevel(transaction, key, level);
  if (level === 'ok') {
    if (await markOrdersRefilled(transaction, key)) {
      await publishApplianceChange(transaction, appliance.id, 'orders');
    }
    return;
  }

  await createNotifications(context, transaction, {
    ...describeShortage(appliance.nickname, tank, level),
    applianceId: appliance.id,
    kind: 'lowSupply',
    deduplicationKey: `${tank}:${refillCount}:${level}`,
    occurredAt,
  });
  if (level === 'empty') {
    await requestAutomaticOrder(transaction, key, context.clock.now());
  }
};
