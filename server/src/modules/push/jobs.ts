import type { ServerContext } from '../../context.ts';
import { deliverPush, PUSH_QUEUE, type PushJob } from './delivery.ts';

export function registerPushJobs(context: ServerContext): void {
  if (!context.gateways.pushSender.isAvailable) {
    context.logger.warn(
      'PUSH_RELAY_URL is not set: notifications reach Activity and the open app, but no push is sent',
    );
  }
  context.jobQueue.addWorker<PushJob>(PUSH_QUEUE, job =>
    deliverPush(context, job),
  );
}
