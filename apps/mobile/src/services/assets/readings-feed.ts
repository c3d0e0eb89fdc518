import {
  addReading,
  buildReadingsTopic,
  MAX_PAYLOAD_BYTES,
  parseReading,
  type BrokerAccess,
  type BrokerStatus,
  type DeviceReadings,
  type MetricSeries,
} from '@nearhand/shared/assets';
import { AppError, computeBackoffMs } from '@nearhand/shared/core';
import type { IClientOptions, MqttClient } from 'mqtt';
import { loadMqtt } from './load-mqtt';

/** Listeners are notified in batches, so the render rate is independent of the message rate. */
const NOTIFY_INTERVAL_MS = 250;
const TOKEN_RENEWAL_MARGIN_MS = 60_000;
const UNCONFIGURED_RETRY_MS = 5 * 60_000;
/** MQTT 3.1.1 CONNACK codes: bad user name or password, and not authorized. */
const AUTH_ERROR_CODES: unknown[] = [4, 5];
/** `reconnectPeriod: 0` disables the client's own reconnection, which would reuse expired credentials. */
const CLIENT_OPTIONS: IClientOptions = { keepalive: 20, connectTimeout: 10_000, reconnectPeriod: 0 };

type Listener = (readings: DeviceReadings) => void;

interface Device {
  series: readonly MetricSeries[];
  listeners: Set<Listener>;
}

interface FeedOptions {
  requestAccess: () => Promise<BrokerAccess>;
  getTime: () => number;
  computeRetryDelayMs?: (failureCount: number) => number;
}

/** Shares one broker connection among all subscribed devices. It is open only while there is a subscriber. */
export class ReadingsFeed {
  private readonly devices = new Map<string, Device>();
  private readonly changedDevices = new Set<Device>();
  private status: BrokerStatus = 'connecting';
  private client?: MqttClient;
  private attempt?: AbortController;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private notifyTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: FeedOptions) {}

  subscribe(deviceId: string, listener: Listener): () => void {
    const topic = buildReadingsTopic(deviceId);
    const device = this.devices.get(deviceId) ?? { series: [], listeners: new Set() };
    if (!this.devices.has(deviceId)) {
      this.devices.set(deviceId, device);
      if (this.devices.size === 1) this.reconnect();
      else if (this.client?.connected) this.client.subscribe(topic);
    }
    device.listeners.add(listener);
    this.scheduleNotification(device);

    return () => {
      if (!device.listeners.delete(listener) || device.listeners.size > 0) return;
      this.devices.delete(deviceId);
      if (this.devices.size === 0) {
        this.disconnect();
        this.status = 'connecting';
      } else if (this.client?.connected) this.client.unsubscribe(topic);
    };
  }

  /** Replaces the connection immediately, with new credentials. */
  reconnect(): void {
    this.disconnect();
    if (this.devices.size === 0) return;
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.connect(signal).catch((error: unknown) => {
      const isUnconfigured = error instanceof AppError && error.kind === 'failed-precondition';
      if (!signal.aborted) this.scheduleRetry(isUnconfigured ? 'unconfigured' : 'reconnecting');
    });
  }

  private async connect(signal: AbortSignal): Promise<void> {
    const { url, username, password, expiresAt } = await this.options.requestAccess();
    const mqtt = await loadMqtt();
    if (signal.aborted) return;

    const client = mqtt.connect(url, { ...CLIENT_OPTIONS, username, password });
    this.client = client;
    client.on('message', (topic, payload) => {
      if (!signal.aborted && payload.length <= MAX_PAYLOAD_BYTES)
        this.handleMessage(topic, payload.toString());
    });
    client.on('close', () => {
      if (!signal.aborted) this.scheduleRetry('reconnecting');
    });
    client.on('error', (error) => {
      const isAuthError = 'code' in error && AUTH_ERROR_CODES.includes(error.code);
      if (!signal.aborted) this.scheduleRetry(isAuthError ? 'refused' : 'reconnecting');
    });
    client.on('connect', () => {
      if (signal.aborted) return;
      client.subscribe([...this.devices.keys()].map(buildReadingsTopic), (error) => {
        if (signal.aborted) return;
        if (error) this.scheduleRetry(client.connected ? 'refused' : 'reconnecting');
        else this.handleSubscribed(expiresAt);
      });
    });
  }

  private handleSubscribed(tokenExpiresAt: number | null): void {
    this.failureCount = 0;
    this.setStatus('connected');
    if (tokenExpiresAt === null) return;
    const renewalDelayMs = tokenExpiresAt - this.options.getTime() - TOKEN_RENEWAL_MARGIN_MS;
    this.reconnectTimer = setTimeout(
      () => this.reconnect(),
      Math.max(TOKEN_RENEWAL_MARGIN_MS, renewalDelayMs),
    );
  }

  private disconnect(): void {
    this.attempt?.abort();
    clearTimeout(this.reconnectTimer);
    this.client?.end(true);
    this.client = undefined;
  }

  private scheduleRetry(status: BrokerStatus): void {
    this.disconnect();
    this.setStatus(status);
    this.failureCount += 1;
    const { computeRetryDelayMs = computeBackoffMs } = this.options;
    const delayMs =
      status === 'unconfigured' ? UNCONFIGURED_RETRY_MS : computeRetryDelayMs(this.failureCount);
    this.reconnectTimer = setTimeout(() => this.reconnect(), delayMs);
  }

  private setStatus(status: BrokerStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.devices.forEach((device) => this.scheduleNotification(device));
  }

  private handleMessage(topic: string, payload: string): void {
    const message = parseReading(topic, payload, this.options.getTime());
    const device = message && this.devices.get(message.deviceId);
    if (!device) return;
    const series = addReading(device.series, message.reading);
    if (series === device.series) return;
    device.series = series;
    this.scheduleNotification(device);
  }

  private scheduleNotification(device: Device): void {
    this.changedDevices.add(device);
    this.notifyTimer ??= setTimeout(() => this.notifyListeners(), NOTIFY_INTERVAL_MS);
  }

  private notifyListeners(): void {
    const devices = [...this.changedDevices];
    this.changedDevices.clear();
    this.notifyTimer = undefined;
    for (const { listeners, series } of devices) {
      listeners.forEach((listener) => listener({ brokerStatus: this.status, series }));
    }
  }
}
