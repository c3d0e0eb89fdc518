import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

const FAULT_MODES = ['working', 'slow', 'failing', 'unreachable'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

const ALL_ORGANISATIONS = '';

/** Fault modes by organisation, so that parallel tests do not affect each other. */
export class FaultModes {
  private readonly modesByOrgId = new Map<string, FaultMode>();

  getMode(orgId: string): FaultMode {
    return this.modesByOrgId.get(orgId) ?? this.modesByOrgId.get(ALL_ORGANISATIONS) ?? 'working';
  }

  /** Applies a posted `mode` and optional `orgId`, and responds with the control page. */
  async handleControlRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const form = new URLSearchParams(await text(request));
    const selectedMode = FAULT_MODES.find((mode) => mode === form.get('mode'));
    if (selectedMode) this.modesByOrgId.set(form.get('orgId') ?? ALL_ORGANISATIONS, selectedMode);
    const buttons = FAULT_MODES.map((mode) => `<button name="mode" value="${mode}">${mode}</button>`);
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(`<!doctype html>
<title>Nearhand file store</title>
<body style="font: 16px system-ui; margin: 3rem">
<h1>The file store is ${this.getMode(ALL_ORGANISATIONS)}</h1>
<form method="post">Make it ${buttons.join(' ')}</form>`);
  }
}

export async function setFaultMode(storeUrl: string, mode: FaultMode, orgId: string): Promise<void> {
  await fetch(storeUrl, { method: 'POST', body: new URLSearchParams({ mode, orgId }) });
}
