import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { createParser } from 'eventsource-parser';

import { createHttpClient } from '../../../dev/simulator/httpClient.ts';
import type { ServerEvent } from '../../../server/src/modules/events/schemas.ts';
import type { ApplianceStatus } from '../../../server/src/modules/status/schemas.ts';
import type { Counters } from '../counters.ts';
import { drawItem, type Random } from '../random.ts';

const RETRY_DELAY_MS = 250;
/** The app's polling interval while its event stream is open. */
const POLL_INTERVAL_MS = 60_000;

type ClientOptions = {
  userId: string;
  token: string;
  serverUrls: string[];
  random: Random;
  counters: Counters;
  signal: AbortSignal;
};

/** One user's phone. It synchronizes statuses by the app's rules. */
export class Client {
  readonly userId: string;
  readonly pushToken: string;
  readonly statuses = new Map<string, ApplianceStatus>();
  readonly internalErrors: string[] = [];

  constructor(private readonly options: ClientOptions) {
    this.userId = options.userId;
    this.pushToken = `push-${options.userId}`;
  }

  /** Repeats the request, on either server, until the status is below 500. */
  async sendRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    const { serverUrls, token, random, counters, signal } = this.options;
    for (;;) {
      signal.throwIfAborted();
      const response = await createHttpClient(
        drawItem(random, serverUrls),
        token,
      )
        .request<Body>({ ...config, validateStatus: null })
        .catch(() => null);
      if (response && response.status < 500) return response;
      if (response?.status === 500) {
        this.internalErrors.push(`${config.method ?? 'GET'} ${config.url}`);
      }
      counters.increment('retriedRequests');
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Returns the response's body, and throws unless the status is 2xx. */
  async fetchBody<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { status, data } = await this.sendRequest<Body>(config);
    if (status >= 300) {
      throw new Error(`${config.url}: ${status} ${JSON.stringify(data)}`);
    }
    return data;
  }

  fetchStatus(applianceId: string): Promise<ApplianceStatus> {
    return this.fetchBody({ url: `/appliances/${applianceId}/status` });
  }

  /** Rejects at its first request after `signal` aborts. */
  synchronizeStatuses(applianceIds: string[]): Promise<never> {
    return Promise.race([
      this.readEvents(applianceIds),
      this.pollStatuses(applianceIds),
    ]);
  }

  private async pollStatuses(applianceIds: string[]): Promise<never> {
    for (;;) {
      await sleep(POLL_INTERVAL_MS);
      await this.refetchStatuses(applianceIds);
    }
  }

  private async readEvents(applianceIds: string[]): Promise<never> {
    for (;;) {
      const { data: stream } = await this.sendRequest<Readable>({
        url: '/events',
        responseType: 'stream',
      });
      await new Promise((resolve, reject) => {
        const parser = createParser({
          onEvent: ({ data }) =>
            void this.handleEvent(JSON.parse(data), applianceIds).catch(reject),
        });
        stream
          .setEncoding('utf8')
          .on('data', (chunk: string) => parser.feed(chunk))
          .on('error', resolve)
          .on('close', resolve);
      });
      await sleep(RETRY_DELAY_MS);
    }
  }

  private async handleEvent(event: ServerEvent, applianceIds: string[]) {
    if (event.type === 'ready') {
      await this.refetchStatuses(applianceIds);
    } else if (event.type === 'status') {
      this.options.counters.increment('statusEvents');
      this.storeStatus(event.status);
    }
  }

  private async refetchStatuses(applianceIds: string[]): Promise<void> {
    for (const id of applianceIds) this.storeStatus(await this.fetchStatus(id));
  }

  private storeStatus(status: ApplianceStatus): void {
    const cached = this.statuses.get(status.applianceId);
    if (!cached || status.version >= cached.version) {
      this.statuses.set(status.applianceId, status);
    }
  }
}
